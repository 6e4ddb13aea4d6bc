import { useQueryClient } from '@tanstack/react-query';

/** The form value that holds a new record's files. It is no field of the record. */
export const PENDING_FILES_FIELD = 'pendingFiles';

interface PendingFiles {
  enqueueFiles: (parentId: string, files: File[] | undefined) => void;
  dequeueFiles: (parentId: string) => File[];
}

/** Passes files from a new record's form to its page, which shows each upload and retries it. */
export function usePendingFiles(): PendingFiles {
  const queryClient = useQueryClient();
  return {
    enqueueFiles: (parentId, files) =>
      void queryClient.setQueryData([PENDING_FILES_FIELD, parentId], files),
    dequeueFiles(parentId) {
      const queryKey = [PENDING_FILES_FIELD, parentId];
      const files = queryClient.getQueryData<File[]>(queryKey) ?? [];
      queryClient.removeQueries({ queryKey });
      return files;
    },
  };
}
