import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useDropzone } from 'react-dropzone';
import type { DropzoneOptions } from 'react-dropzone';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface DropzoneProps extends Pick<DropzoneOptions, 'accept' | 'maxSize' | 'multiple'> {
  /** Names the file input. */
  label: string;
  /** States the accepted kinds and size. It is repeated when a file is refused. */
  hint: string;
  onFiles: (files: File[]) => void;
}

export function Dropzone({
  label,
  hint,
  onFiles,
  multiple = true,
  ...options
}: DropzoneProps): ReactElement {
  const { getRootProps, getInputProps, open, isDragActive, fileRejections } = useDropzone({
    ...options,
    multiple,
    noClick: true,
    noKeyboard: true,
    onDropAccepted: onFiles,
  });
  const noun = multiple ? 'files' : 'a file';
  return (
    <div className="space-y-2 print:hidden">
      <div
        {...getRootProps()}
        className={clsx(
          'relative flex flex-wrap items-center gap-3 rounded-xl border-2 border-dashed p-4',
          isDragActive && 'border-primary bg-primary-tint',
        )}
      >
        <input {...getInputProps({ 'aria-label': label })} />
        <IoCloudUploadOutline aria-hidden size={26} className="shrink-0 text-primary" />
        <div className="min-w-0 flex-1 basis-40">
          <p className="font-medium">Drop {noun} here</p>
          <p className="text-caption text-secondary">{hint}</p>
        </div>
        <Button size="small" onClick={open}>
          Choose {noun}
        </Button>
      </div>
      {fileRejections.map(({ file }) => (
        <Notice key={file.name} tone="error">
          {file.name} was not accepted. {hint}
        </Notice>
      ))}
    </div>
  );
}
