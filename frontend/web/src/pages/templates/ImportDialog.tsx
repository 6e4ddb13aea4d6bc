import { MAX_TEMPLATE_FILE_BYTES, parseTemplateFile } from '@siltline/domain/templates';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Dialog, Dropzone, Notice, getErrorMessage } from '../../components';
import { useBmpTypes } from './BmpTypesProvider';
import { useStartDraft } from './stored-drafts';

export function ImportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const bmpTypes = useBmpTypes();
  const startDraft = useStartDraft();
  const importAction = useMutation({
    mutationFn: async (file: File) => startDraft(parseTemplateFile(await file.text(), bmpTypes)),
  });
  return (
    <Dialog title="Import a checklist" onClose={onClose}>
      <div className="space-y-3">
        <p className="text-secondary">
          It opens in the editor, so that you can check it before you save it.
        </p>
        <Dropzone
          label="Checklist file"
          hint={`Use a file exported from Siltline, of up to ${MAX_TEMPLATE_FILE_BYTES / 1024 ** 2} MB.`}
          maxSize={MAX_TEMPLATE_FILE_BYTES}
          multiple={false}
          onFiles={([file]) => file && importAction.mutate(file)}
        />
        {importAction.isError && (
          <Notice tone="error">{getErrorMessage(importAction.error)}</Notice>
        )}
      </div>
    </Dialog>
  );
}
