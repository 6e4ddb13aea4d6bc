import type { AnyRecord, ChecklistResponse } from '@siltline/domain/schemas';

/** The length of an id. Longer text seldom repeats. */
const MAX_STRING_LENGTH = 36;
/** The string pool starts again at this size, so that values which occur once do not fill the memory. */
const MAX_POOL_SIZE = 10_000;

const EMPTY_LIST: readonly never[] = Object.freeze([]);

/** Whether only `key` and `answer` distinguish `response`, as they do for most. */
function isPlainResponse(response: ChecklistResponse): boolean {
  for (const field in response) {
    if (field === 'key' || field === 'answer' || field === 'photoIds') continue;
    if ((response[field as keyof ChecklistResponse] ?? '') !== '') return false;
  }
  return response.photoIds.length === 0;
}

/**
 * Returns a function that makes a parsed record share its equal strings, empty lists and checklist
 * responses with earlier records. It changes the record in place, to an equal one.
 */
export function createValueInterner(): (record: AnyRecord) => void {
  const strings = new Map<string, string>();
  const responsesByKey = new Map<string, ChecklistResponse[]>();

  function internFields(target: object): void {
    const values = target as Record<string, unknown>;
    for (const field in values) {
      const value = values[field];
      if (typeof value !== 'string') {
        if (Array.isArray(value) && value.length === 0) values[field] = EMPTY_LIST;
      } else if (field !== 'id' && value.length <= MAX_STRING_LENGTH) {
        const pooledValue = strings.get(value);
        if (pooledValue === undefined) strings.set(value, value);
        else values[field] = pooledValue;
      }
    }
  }

  function internResponse(response: ChecklistResponse): ChecklistResponse {
    if (isPlainResponse(response)) {
      const candidates = responsesByKey.get(response.key) ?? [];
      const { answer, bmpId, value } = response;
      for (const other of candidates) {
        // A blank `bmpId` or `value` is either `null` or absent.
        if (other.answer === answer && other.bmpId === bmpId && other.value === value) return other;
      }
      responsesByKey.set(response.key, [...candidates, response]);
    }
    internFields(response);
    return response;
  }

  return (record) => {
    if (strings.size > MAX_POOL_SIZE) strings.clear();
    if ('responses' in record) record.responses = record.responses.map(internResponse);
    internFields(record);
  };
}
