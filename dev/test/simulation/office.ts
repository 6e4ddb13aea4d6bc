import { randomUUID } from 'node:crypto';
import { createApiClient, createMemoryTokenStorage } from '@siltline/api-client';
import { toStoredRecord } from '@siltline/domain/resources';

export const ITEM_KEYS = ['fence', 'inlet'];

const INCLUDE_DELETED = { updatedSince: new Date(0).toISOString() };

/** An administrator's own connection, which has no faults and no sync engine. */
export async function connectOffice({ adapter, serverUrl, logins }, generateId = randomUUID) {
  const tokenStorage = createMemoryTokenStorage();
  const api = createApiClient({ baseUrl: serverUrl, adapter, tokenStorage });
  await api.signIn({ email: logins.admin.email, password: logins.admin.password });
  const sendMutation = async (mutation): Promise<any> =>
    (await api.sendMutation({ mutationId: generateId(), ...mutation })).record;
  return {
    api,
    createRecord: (resource, changes) =>
      sendMutation({ resource, operation: 'create', id: generateId(), changes }),
    updateRecord: (resource, id, changes) =>
      sendMutation({ resource, operation: 'update', id, changes }),
    /** Includes deleted records. */
    listRecords: async (resource): Promise<any[]> =>
      (await api.listAllRecords(resource, INCLUDE_DELETED)).map((view) =>
        toStoredRecord(resource, view),
      ),
    downloadFile: async (photoId) => (await api.downloadPhoto(`/photos/${photoId}`)).bytes,
  };
}

/** One project with a BMP, and a checklist of `ITEM_KEYS`. */
export async function createSite(office) {
  const project = await office.createRecord('projects', { name: 'Mill Creek', permitNo: 'SW-1' });
  const bmpType = await office.createRecord('bmp-types', {
    name: 'Bioretention',
    removalSedimentPct: 85,
    removalNPct: 40,
    removalPPct: 60,
  });
  const bmp = await office.createRecord('bmps', {
    projectId: project.id,
    bmpTypeId: bmpType.id,
    name: 'Cell A',
    status: 'installed',
  });
  const items = ITEM_KEYS.map((key) => ({ key, text: `Is the ${key} intact?` }));
  const template = await office.createRecord('templates', { name: 'Site visit', items });
  const draftValues = { projectId: project.id, templateId: template.id, bmpIds: [bmp.id] };
  return { project, bmp, draftValues };
}
