import { ConnectionError, createMultipartRequest } from '@siltline/api-client';
import type { ApiClient, ApiRequest, BinaryResponse } from '@siltline/api-client';
import type {
  FileAnalysis,
  ImportEvent,
  ImportProgress,
  ImportResult,
  SourceOptions,
} from '@siltline/domain/imports';
import type { ImportDraft } from './draft';

function createRequest(path: string, file: File, options: object): ApiRequest {
  return createMultipartRequest(path, { options: JSON.stringify(options), file });
}

export function analyzeFile(
  apiClient: ApiClient,
  file: File,
  source: SourceOptions,
): Promise<FileAnalysis> {
  return apiClient.requestJson(createRequest('/imports/analysis', file, source));
}

export function previewImport(
  apiClient: ApiClient,
  { file, options }: ImportDraft,
  signal: AbortSignal,
): Promise<ImportResult> {
  return apiClient.requestJson({
    ...createRequest('/imports', file, { ...options, dryRun: true }),
    signal,
  });
}

export function fetchRejectedRows(
  apiClient: ApiClient,
  { file, options }: ImportDraft,
): Promise<BinaryResponse> {
  return apiClient.requestBinary(createRequest('/imports/rejected-rows', file, options));
}

/** The text after the last line break is an incomplete event. */
function parseLastEvent(responseText: string): ImportEvent | null {
  const line = responseText.split('\n').at(-2);
  return line?.startsWith('{') ? JSON.parse(line) : null;
}

export async function runImport(
  apiClient: ApiClient,
  { file, options }: ImportDraft,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const responseText = await apiClient.requestText({
    ...createRequest('/imports', file, options),
    query: { progress: true },
    onDownloadProgress({ event }) {
      const lastEvent = parseLastEvent((event.target as XMLHttpRequest).responseText);
      if (lastEvent && 'progress' in lastEvent) onProgress(lastEvent.progress);
    },
  });
  const lastEvent = parseLastEvent(responseText);
  if (lastEvent && 'result' in lastEvent) return lastEvent.result;
  throw new ConnectionError('server_error');
}
