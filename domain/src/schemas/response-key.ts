import type { ChecklistResponse } from './inspection';

/** Identifies a response within its inspection. */
export function getResponseKey(response: Pick<ChecklistResponse, 'key' | 'bmpId'>): string {
  return response.bmpId ? `${response.key}:${response.bmpId}` : response.key;
}
