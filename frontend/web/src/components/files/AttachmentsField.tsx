import type { PhotoParentType } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { IoAttachOutline, IoCloseOutline } from 'react-icons/io5';
import { IconButton } from '../ui/Button';
import { AttachmentDropzone } from './AttachmentDropzone';
import { PENDING_FILES_FIELD } from './use-pending-files';

/** For a new record's form with `opensSavedRecord`. The `Attachments` of its page upload the files. */
export function AttachmentsField({ parentType }: { parentType: PhotoParentType }): ReactElement {
  const { field } = useController({ name: PENDING_FILES_FIELD });
  const files: File[] = field.value;
  return (
    <div>
      <AttachmentDropzone
        parentType={parentType}
        onFiles={(newFiles) => field.onChange([...files, ...newFiles])}
      />
      <ul aria-label="Files to attach" className="mt-2 flex flex-wrap gap-2 empty:hidden">
        {files.map((file, index) => (
          <li key={index} className="flex max-w-full items-center gap-1 rounded-xl bg-input pl-2">
            <IoAttachOutline aria-hidden size={17} className="shrink-0 text-secondary" />
            <span className="truncate">{file.name}</span>
            <IconButton
              icon={IoCloseOutline}
              label={`Remove ${file.name}`}
              onClick={() => field.onChange(files.toSpliced(index, 1))}
            />
          </li>
        ))}
      </ul>
    </div>
  );
}
