import type { BinaryResponse } from '@siltline/api-client';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from '../../session/authentication';
import { omitBlankValues } from '../data/queries';
import { useAction } from '../data/use-action';

export interface DownloadRequest {
  path: string;
  params?: object;
  fileName: string;
}

export function saveFile(content: BinaryResponse['bytes'] | string, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** API files need the access token, so a plain link cannot download them. */
export function useDownload(): UseMutationResult<unknown, Error, DownloadRequest> {
  const apiClient = useApiClient();
  return useAction(async ({ path, params, fileName }: DownloadRequest) => {
    const { bytes } = await apiClient.requestBinary({ path, query: omitBlankValues(params) });
    saveFile(bytes, fileName);
  });
}
