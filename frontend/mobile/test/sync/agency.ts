import { randomUUID } from 'node:crypto';
import { createFakeApi } from '../../../../dev/fake-api';
import { createPhone } from './phone';

const PASSWORD = 'test-password';

/** An organization on the fake API, with one project, one BMP and a checklist of `item-0` onward. */
export async function createAgency({ itemCount = 2 } = {}) {
  const api = createFakeApi();
  const { organization } = api.createOrganization({
    name: 'Test County',
    timeZone: 'America/New_York',
  });

  function addUser(displayName, role) {
    const values = { email: `${role}@example.com`, password: PASSWORD, displayName, role };
    return { ...api.accounts.addUser(organization, values), password: PASSWORD };
  }
  const admin = addUser('Ada Admin', 'admin');
  const reviewer = addUser('Rui Reviewer', 'reviewer');
  const inspector = addUser('Ines Inspector', 'inspector');

  const saveMutation = async (mutation, user = admin): Promise<any> =>
    (await organization.saveMutation(user, mutation)).record;
  const server = {
    createRecord: (resource, changes, user?) =>
      saveMutation({ resource, operation: 'create', id: randomUUID(), changes }, user),
    updateRecord: (resource, id, changes) =>
      saveMutation({ resource, operation: 'update', id, changes }),
    deleteRecord: (resource, id) =>
      saveMutation({ resource, operation: 'delete', id, changes: {} }),
    getRecord: (resource, id): any => organization.repository.getRecord(resource, id),
    listRecords: (resource): any => organization.repository.listRecords(resource),
  };

  const project = await server.createRecord('projects', { name: 'Mill Creek', permitNo: 'SW-1' });
  const bmpType = await server.createRecord('bmp-types', {
    name: 'Bioretention',
    removalSedimentPct: 85,
    removalNPct: 40,
    removalPPct: 60,
  });
  const bmp = await server.createRecord('bmps', {
    projectId: project.id,
    bmpTypeId: bmpType.id,
    name: 'Cell A',
    status: 'installed',
  });
  const items = Array.from({ length: itemCount }, (_, index) => ({
    key: `item-${index}`,
    text: `Question ${index}`,
    requiresPhotoOnFail: false,
  }));
  const template = await server.createRecord('templates', { name: 'Site visit', items });
  const draftValues = { projectId: project.id, templateId: template.id };
  const passedValues = {
    ...draftValues,
    responses: items.map(({ key }) => ({ key, answer: 'pass' })),
  };

  async function createSignedInPhone(user) {
    const phone = createPhone(api.adapter);
    await phone.signIn(user);
    phone.requests.length = 0;
    return phone;
  }

  return {
    api,
    organization,
    server,
    admin,
    reviewer,
    inspector,
    project,
    bmp,
    template,
    draftValues,
    passedValues,
    createSignedInPhone,
  };
}

/** `role` selects the user who is signed in on `phone`. */
export async function createAgencyWithPhone(role = 'inspector', options?) {
  const agency = await createAgency(options);
  return { ...agency, phone: await agency.createSignedInPhone(agency[role]) };
}
