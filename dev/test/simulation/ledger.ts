/**
 * What users saved and what the server answered, recorded outside the engine. A cell is the unit
 * that merges: a field, one checklist answer, or one entry of an id list.
 */

/** Marks text that only one save ever writes, so that each copy can be traced to its save. */
export const UNIQUE_PREFIX = 'text#';

const FIELDS_CLEARED_BY_RULES = ['reopenReason'];

export function listUniqueTexts(values = {}): string[] {
  return JSON.stringify(values).match(new RegExp(`${UNIQUE_PREFIX}\\w+`, 'g')) ?? [];
}

export function readCells(values): Map<string, string> {
  const cells = new Map();
  for (const [field, value] of Object.entries<any>(values ?? {})) {
    if (FIELDS_CLEARED_BY_RULES.includes(field)) continue;
    if (field === 'responses') {
      for (const { key, answer, note, photoIds = [] } of value)
        cells.set(`responses/${key}`, [answer, note, ...photoIds].join(' '));
    } else if (Array.isArray(value)) {
      for (const entry of value)
        if (typeof entry === 'string') cells.set(`${field}/${entry}`, entry);
    } else if (value) {
      cells.set(field, field === 'deletedAt' ? 'deleted' : String(value));
    }
  }
  return cells;
}

export interface CellWrite {
  phoneIndex: number;
  resource: string;
  id: string;
  cell: string;
  value: string;
  /** What the phone showed in the cell before the save. */
  seenValue: string | undefined;
  /** `unknown` when the app was killed before the save returned. */
  outcome: 'confirmed' | 'refused' | 'unknown';
  /** Whether its user discarded it, or deleted its record. */
  isDiscarded: boolean;
  precedesRestore?: boolean;
}

export function createLedger() {
  const ledger = {
    writes: [] as CellWrite[],
    photos: [] as { id: string; parentId: string; bytes: Uint8Array }[],
    /** Unsent texts that moved to a copy of their deleted record, and were not discarded there. */
    copiedTexts: new Set<string>(),
    /** The record in each response to a mutation, also when that response was then lost. */
    serverVersions: [] as any[],
    /** A restore does not reset these three. */
    refusedIds: new Set<string>(),
    uploadedIds: new Set<string>(),
    deletedIds: new Set<string>(),
    serverErrors: [] as string[],

    observeAdapter: (adapter) => async (config) => {
      const response = await adapter(config);
      recordResponse(config, response);
      return response;
    },
  };

  function recordResponse({ method, url, data }, response) {
    const [, path, pathId] = url.split('/');
    if (response.status >= 500) ledger.serverErrors.push(`${method} ${url}`);
    if (method === 'get' || path === 'auth' || path === 'changes') return;
    const id = pathId ?? (path === 'photos' ? data.get('id') : JSON.parse(data).id);
    if (response.status >= 400) ledger.refusedIds.add(id);
    else if (path === 'photos') ledger.uploadedIds.add(id);
    else ledger.serverVersions.push(JSON.parse(response.data).record);
    if (response.status < 400 && method === 'delete') ledger.deletedIds.add(id);
  }

  return ledger;
}
