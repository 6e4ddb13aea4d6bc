import type { PhotoParentType } from '@siltline/domain/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as generateId } from 'uuid';
import { useApiClient } from '../../session/authentication';
import { getErrorMessage } from '../data/errors';
import { useInvalidateQueries, useRecordMutations } from '../data/use-record-mutations';
import { useUnsavedChangesGuard } from '../forms/UnsavedChangesProvider';
import { usePendingFiles } from './use-pending-files';

export interface Upload {
  photoId: string;
  file: File;
  /** Absent while the upload runs. */
  errorMessage?: string;
}

export interface UploadOptions {
  parentType: PhotoParentType;
  parentId: string;
  onUploaded?: (url: string) => Promise<unknown>;
}

interface Uploads {
  uploads: Upload[];
  addFiles: (files: File[]) => void;
  runUpload: (upload: Upload) => Promise<void>;
  discardUpload: (upload: Upload) => Promise<void>;
}

/** Tracks each file from its drop until its photo record and content are both on the server. */
export function useUploads({ parentType, parentId, onUploaded }: UploadOptions): Uploads {
  const apiClient = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  const { createRecord, deleteRecord } = useRecordMutations('photo-records');
  const [uploadsById, setUploadsById] = useState<Record<string, Upload>>({});
  const uploads = Object.values(uploadsById);
  useUnsavedChangesGuard(uploads.length > 0, () => uploads.forEach(discardUpload));

  const { dequeueFiles } = usePendingFiles();
  const addPendingFiles = useEffectEvent(() => addFiles(dequeueFiles(parentId)));
  useEffect(() => addPendingFiles(), []);

  function putUpload(upload: Upload): void {
    setUploadsById((current) => ({ ...current, [upload.photoId]: upload }));
  }

  function removeUpload(photoId: string): void {
    setUploadsById(({ [photoId]: _removed, ...others }) => others);
  }

  async function runUpload({ photoId, file }: Upload): Promise<void> {
    putUpload({ photoId, file });
    try {
      await createRecord({ parentType, parentId, fileName: file.name }, photoId);
      const { url } = await apiClient.uploadPhoto(photoId, file);
      await onUploaded?.(url);
      await invalidateQueries();
      removeUpload(photoId);
    } catch (error) {
      putUpload({ photoId, file, errorMessage: getErrorMessage(error) });
    }
  }

  function addFiles(files: File[]): void {
    for (const file of files) void runUpload({ photoId: generateId(), file });
  }

  async function discardUpload({ photoId }: Upload): Promise<void> {
    // The record may not exist. One that outlives a failed deletion is listed as not uploaded.
    await deleteRecord(photoId).catch(() => null);
    removeUpload(photoId);
  }

  return { uploads, addFiles, runUpload, discardUpload };
}
