import { MAX_UPLOAD_BYTES } from '@siltline/domain/schemas';
import type { PhotoParentType } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Dropzone } from './Dropzone';

const SIZE_LIMIT_TEXT = `up to ${MAX_UPLOAD_BYTES / 1024 ** 2} MB each`;
const PLAN_FILE_OPTIONS = {
  label: 'Attach files',
  hint: `PDFs, drawings or photos, ${SIZE_LIMIT_TEXT}.`,
};
const PHOTO_OPTIONS = {
  label: 'Attach photos',
  hint: `JPEG, PNG or WebP photos, ${SIZE_LIMIT_TEXT}.`,
  accept: { 'image/jpeg': [], 'image/png': [], 'image/webp': [] },
};

interface AttachmentDropzoneProps {
  parentType: PhotoParentType;
  onFiles: (files: File[]) => void;
}

export function AttachmentDropzone({ parentType, onFiles }: AttachmentDropzoneProps): ReactElement {
  return (
    <Dropzone
      {...(parentType === 'plan' ? PLAN_FILE_OPTIONS : PHOTO_OPTIONS)}
      maxSize={MAX_UPLOAD_BYTES}
      onFiles={onFiles}
    />
  );
}
