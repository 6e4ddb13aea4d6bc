import {
  API_KINDS,
  chooseOption,
  createOffice,
  createPhone,
  enterText,
  enterTexts,
  press,
  pressBack,
  pressInOrder,
  screen,
  setSwitch,
  signIn,
  startPhone,
} from '../support';
import {
  BMP_CHECKLIST,
  createSite,
  openProjectInspections,
  submitInspection,
} from './inspection-fixtures';
import { SITE_PIN, tapMap } from './map-actions';
import type { Office } from '../support';

let office: Office;

beforeEach(async () => {
  office = await createOffice();
});

async function createProjectOffline() {
  const phone = await startPhone(office, 'reviewer');
  await phone.setOnline(false);
  await press('Add project');
  await enterTexts({ 'Project name': 'Elm Court', 'Permit number': 'SW-24-001' });
  await press('Save');
  await pressBack();
  return phone;
}

describe('sign-in', () => {
  it('explains a wrong password, and keeps the email address', async () => {
    const { email } = office.logins.inspector;
    await createPhone(office).launchApp();

    await signIn({ email, password: 'not the password' });

    expect(screen.getByText(/password is not correct/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it('presets the server address, and uses the one that was typed', async () => {
    await createPhone(office).launchApp();
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(office.serverUrl);

    await enterText('Server address', 'county.example/app/');
    await signIn(office.logins.inspector);
    await press('More');

    expect(screen.getByText(/https:\/\/county\.example$/)).toBeVisible();
  });

  it('does not report an empty organization when the first download failed', async () => {
    const phone = createPhone(office);
    phone.setFault((requestLine) => (requestLine === 'GET /changes' ? 'timeout' : null));
    await phone.launchApp();

    await signIn(office.logins.admin);

    expect(screen.getByText('Your records are not on this phone yet')).toBeVisible();
    expect(screen.queryByText(/No projects yet|Set up Siltline/)).toBeNull();
  });

  it('signs out a deactivated user on the next sync, and says why', async () => {
    const phone = await startPhone(office, 'inspector');

    await office.updateRecord('users', office.logins.inspector.user.id, { active: false });
    await phone.syncNow();

    expect(screen.getByText(/^Your account was deactivated/)).toBeVisible();
  });

  it('warns of unsent work at sign-out, and sends it after the next sign-in', async () => {
    const phone = await createProjectOffline();

    await pressInOrder('More', 'Sign out');
    expect(screen.getByText('Sign out with 1 unsent change?')).toBeOnTheScreen();
    await press('Sign out');
    await phone.setOnline(true);
    await signIn(office.logins.reviewer);

    expect(await office.listRecords('projects')).toMatchObject([{ name: 'Elm Court' }]);
  });

  it('changes the password', async () => {
    const { email, password } = office.logins.inspector;
    await startPhone(office, 'inspector');

    await pressInOrder('More', 'Change password');
    await enterTexts({ 'Current password': password, 'New password': 'a new password' });
    await press('Save');

    expect(await office.api.signIn({ email, password: 'a new password' })).toMatchObject({ email });
  });
});

describe('needs attention', () => {
  async function openRejectedProject() {
    const phone = await createProjectOffline();
    await office.createProject({ name: 'Oak Ridge', permitNo: 'SW-24-001' });
    await phone.setOnline(true);
    await press('1 change needs attention');
  }

  it('gives the reason, and sends the record after an edit', async () => {
    await openRejectedProject();
    expect(screen.getByText(/already used by the project "Oak Ridge"/)).toBeOnTheScreen();

    await press('Edit');
    await enterText('Permit number', 'SW-24-002');
    await press('Save');

    expect(screen.getByText('Everything is synced')).toBeVisible();
    expect((await office.listRecords('projects')).at(-1)).toMatchObject({
      name: 'Elm Court',
      permitNo: 'SW-24-002',
    });
  });

  it('discards a refused record after a confirmation', async () => {
    await openRejectedProject();

    await pressInOrder('Discard', 'Discard');
    await pressBack();

    expect(screen.getByText('Oak Ridge')).toBeOnTheScreen();
    expect(screen.queryByText(/Elm Court|needs attention/)).toBeNull();
  });

  it('retries all refused changes at once', async () => {
    const phone = await createProjectOffline();
    await pressInOrder('Contacts', 'Add contact');
    await enterText('Name', 'Maria Soto');
    await press('Save');
    phone.setFault((requestLine) => (requestLine.startsWith('POST') ? 'forbidden' : null));
    await phone.setOnline(true);

    phone.setFault(() => null);
    await pressInOrder('2 changes need attention', 'Retry all');

    expect(await office.listRecords('projects')).toHaveLength(1);
    expect(await office.listRecords('contacts')).toHaveLength(1);
  });

  it('retries a photo whose upload kept failing', async () => {
    const phone = await startPhone(office, 'inspector');
    phone.setFault((requestLine) => (requestLine === 'POST /photos' ? 'server_error' : null));
    await pressInOrder('More', 'Complaints', 'Add complaint');
    await enterText('Description', 'Mud on Mill Road');
    await pressInOrder('Take photo', 'Save');
    for (let retryCount = 0; retryCount < 3; retryCount++) await phone.advanceTime(10 * 60_000);

    phone.setFault(() => null);
    await pressInOrder('1 change needs attention', 'Retry');

    expect(await office.listRecords('photo-records')).toMatchObject([{ url: expect.any(String) }]);
  });
});

describe.each(API_KINDS)('work on a record that the office deleted, on the %s', (apiKind) => {
  const OUTLET_NOTE = 'Blocked by a log';

  async function startBmpInspection() {
    const site = await createSite(BMP_CHECKLIST, apiKind);
    const bmp = await site.createBmp('Pond A');
    const phone = await startPhone(site.office, 'inspector');
    await phone.setOnline(false);
    await openProjectInspections();
    await pressInOrder('Start inspection', 'Select its only BMP', 'Start');
    return { ...site, bmp, phone };
  }

  async function submitFailureWithPhoto() {
    await pressInOrder(/^Fail: Outlet/, /^Note: Outlet/);
    await enterText('Note', OUTLET_NOTE);
    await press(/^Photo: Outlet/);
    await submitInspection();
  }

  async function expectSubmittedFailure({ listRecords }, bmp) {
    const [photo] = await listRecords('photo-records');
    expect(photo.url).not.toBeNull();
    expect(await listRecords('inspections')).toMatchObject([
      {
        status: 'submitted',
        projectId: bmp.projectId,
        responses: [{ bmpId: bmp.id, answer: 'fail', note: OUTLET_NOTE, photoIds: [photo.id] }],
      },
    ]);
    expect(screen.getByText('Everything is synced')).toBeVisible();
  }

  it('moves an inspection to another project and BMP', async () => {
    const { office, phone, project, bmp, createBmp } = await startBmpInspection();
    await submitFailureWithPhoto();
    const otherProject = await office.createProject({ name: 'Elm Court' });
    const otherBmp = await createBmp('Pond B', { projectId: otherProject.id });
    await office.deleteRecord('bmps', bmp.id);
    await office.deleteRecord('projects', project.id);
    await phone.setOnline(true);

    await press('1 change needs attention');
    await pressInOrder('Choose another project', /Elm Court/, 'Move');
    await pressInOrder('Choose another BMP', /Pond B/, 'Move');

    await expectSubmittedFailure(office, otherBmp);
  });

  it('saves a deleted draft as a new inspection', async () => {
    const { office, phone, bmp } = await startBmpInspection();
    await phone.setOnline(true);
    await phone.setOnline(false);
    await submitFailureWithPhoto();
    const [draft] = await office.listRecords('inspections');
    await office.deleteRecord('inspections', draft.id);
    await phone.setOnline(true);

    await pressInOrder('2 changes need attention', 'Save as a new inspection');

    await expectSubmittedFailure(office, bmp);
  });

  it('saves a deleted draft as a new inspection after a full disk dropped the cache', async () => {
    const { office, phone, bmp } = await startBmpInspection();
    await phone.setOnline(true);
    await phone.setOnline(false);
    phone.storage.capacity = [...phone.storage.values.values()].join('').length;
    await submitFailureWithPhoto();
    await phone.restartApp();
    expect(screen.getByText('Your records are not on this phone yet')).toBeVisible();
    phone.storage.capacity = Infinity;
    const [draft] = await office.listRecords('inspections');
    await office.deleteRecord('inspections', draft.id);
    await phone.setOnline(true);

    await pressInOrder('2 changes need attention', 'Save as a new inspection');

    await expectSubmittedFailure(office, bmp);
  });

  it("moves an inspector's boundary to another project", async () => {
    const office = await createOffice(apiKind);
    const project = await office.createProject({ location: SITE_PIN });
    const phone = await startPhone(office, 'inspector');
    await phone.setOnline(false);
    await pressInOrder('Oak Ridge', 'Draw boundary');
    await tapMap([50, 100], [350, 100], [350, 400], [50, 400]);
    await press('Save');
    await pressBack();
    await office.deleteRecord('projects', project.id);
    const { id } = await office.createProject({ name: 'Elm Court' });
    await phone.setOnline(true);

    await pressInOrder('1 change needs attention', 'Choose another project', /Elm Court/, 'Move');

    expect((await office.getRecord('projects', id)).boundaryAcres).toBeCloseTo(1.11, 2);
    expect(screen.getByText('Everything is synced')).toBeVisible();
  });

  it('keeps a work item of a deleted draft', async () => {
    const { office, phone } = await startBmpInspection();
    await press(/^Fail: Outlet/);
    await phone.setOnline(true);
    await phone.setOnline(false);
    await pressInOrder('Create work item', 'Save');
    const [draft] = await office.listRecords('inspections');
    await office.deleteRecord('inspections', draft.id);
    await phone.setOnline(true);

    await pressInOrder('1 change needs attention', 'Keep without its inspection');

    expect(await office.listRecords('work-items')).toMatchObject([
      { description: 'Clear the outlet.', inspectionId: null },
    ]);
  });
});

describe('administration', () => {
  it('is hidden from other roles', async () => {
    await startPhone(office, 'reviewer');
    expect(screen.queryByText('Set up Siltline')).toBeNull();

    await press('More');

    expect(screen.getByText('Complaints')).toBeVisible();
    expect(screen.queryByText(/^(Admin|Users|Fee types)$/)).toBeNull();
  });

  it('shows an administrator what is left to set up', async () => {
    await startPhone(office);
    expect(screen.getByText('1 of 5 steps done')).toBeVisible();

    await pressInOrder('Set up Siltline', /Add your projects/);

    expect(screen.getByLabelText('Project name')).toBeVisible();
  });

  it('leads from the setup steps to the reporting year', async () => {
    await startPhone(office);

    await pressInOrder('Set up Siltline', /Check your settings/);

    expect(screen.getByText('Reporting year starts in')).toBeVisible();
  });

  it('shares an invitation with which a new inspector signs in', async () => {
    const phone = await startPhone(office);

    await pressInOrder('More', 'Users', 'Invite a user');
    await enterText('Email', 'New.Hire@example.com');
    await pressInOrder('Create invitation code', 'Share');

    const invitationCode = phone.sharing.sharedTexts[0].split('Invitation code: ')[1];
    const credentials = {
      email: 'new.hire@example.com',
      password: 'a long password',
      displayName: 'New Hire',
    };
    expect(await office.api.signIn({ ...credentials, invitationCode })).toMatchObject({
      role: 'inspector',
    });
  });

  it('shares a code with which a user resets their password', async () => {
    const { email, user } = office.logins.reviewer;
    const phone = await startPhone(office);

    await pressInOrder('More', 'Users', 'Rey Reviewer', 'Reset password', 'Create code', 'Share');

    const invitationCode = phone.sharing.sharedTexts[0].split('Invitation code: ')[1];
    expect(
      await office.api.signIn({ email, password: 'a new password', invitationCode }),
    ).toMatchObject({ id: user.id });
  });

  it('changes the role of a user, and deactivates them', async () => {
    await startPhone(office);

    await pressInOrder('More', 'Users', 'Ines Inspector');
    await chooseOption('Role', 'Plan reviewer');
    await setSwitch('Active', false);
    await press('Save');

    expect(await office.getRecord('users', office.logins.inspector.user.id)).toMatchObject({
      role: 'reviewer',
      active: false,
    });
  });

  it('refuses to deactivate the only administrator', async () => {
    await startPhone(office);

    await pressInOrder('More', 'Users', 'Ada Admin');
    await setSwitch('Active', false);
    await press('Save');

    expect(screen.getByText(/^This is the only active administrator/)).toBeVisible();
  });

  it('adds a bond type', async () => {
    await startPhone(office);

    await pressInOrder('More', 'Bond types', 'Add bond type');
    await enterTexts({ Name: 'Maintenance', 'Usual amount': '2,500' });
    await press('Save');

    expect(await office.listRecords('bond-types')).toMatchObject([
      { name: 'Maintenance', defaultAmount: '2500.00' },
    ]);
  });
});
