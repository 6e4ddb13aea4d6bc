import { getPhotoUrl } from '@siltline/domain/schemas';
import type { Role } from '@siltline/domain/schemas';
import { RefreshControl } from 'react-native';
import {
  chooseOption,
  createOffice,
  enterText,
  enterTexts,
  fireEvent,
  press,
  pressBack,
  pressInOrder,
  runAction,
  screen,
  startPhone,
} from '../support';
import type { Office } from '../support';

let office: Office;
let projectId: string;

beforeEach(async () => {
  office = await createOffice();
  projectId = (await office.createProject({ name: 'Oak Ridge', permitNo: 'SW-24-001' })).id;
});

async function openSection(section: string, role: Role = 'reviewer') {
  const phone = await startPhone(office, role);
  await pressInOrder('Oak Ridge', section);
  return phone;
}

function listVisibleProjects() {
  return screen.queryAllByText(/^(Oak Ridge|Elm Court)$/).map(({ props }) => props.children);
}

describe('the project list', () => {
  beforeEach(async () => {
    const assignedInspectorId = office.logins.inspector.user.id;
    await office.createProject({ name: 'Elm Court', status: 'approved', assignedInspectorId });
    await startPhone(office, 'inspector');
  });

  it('searches by name or permit number', async () => {
    await enterText('Search name or permit', 'sw-24-001');
    expect(listVisibleProjects()).toEqual(['Oak Ridge']);

    await enterText('Search name or permit', ' court ELM');
    expect(listVisibleProjects()).toEqual(['Elm Court']);
  });

  it('shows no project for a search without matches', async () => {
    await enterText('Search name or permit', 'birch');

    expect(screen.getByText('No matches')).toBeVisible();
    expect(listVisibleProjects()).toEqual([]);
  });

  it('shows every project again after a search without matches is cleared', async () => {
    await enterText('Search name or permit', 'birch');

    await press('Clear search');

    expect(screen.queryByText('No matches')).toBeNull();
    expect(listVisibleProjects()).toEqual(['Elm Court', 'Oak Ridge']);
  });

  it('syncs when it is pulled down', async () => {
    await office.createProject({ name: 'Birch Lane' });

    await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(screen.getByText('Birch Lane')).toBeVisible();
  });

  it('shows a match that a sync brings for a search without matches', async () => {
    await enterText('Search name or permit', 'birch');
    await office.createProject({ name: 'Birch Lane' });

    const overlayControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    await runAction(() => fireEvent(overlayControl, 'refresh'));

    expect(screen.getByText('Birch Lane')).toBeVisible();
    expect(screen.queryByText('Elm Court')).toBeNull();
  });

  it('combines the assignment and status filters', async () => {
    await press('Assigned to me');
    expect(listVisibleProjects()).toEqual(['Elm Court']);

    await press('Submitted');
    expect(screen.getByText('No matches')).toBeVisible();
  });

  it('offers an inspector no way to add, edit, close or delete a project', async () => {
    expect(screen.queryByLabelText('Add project')).toBeNull();

    await press('Oak Ridge');

    expect(screen.getByText('SW-24-001')).toBeVisible();
    expect(screen.queryByLabelText(/^(Edit|Close project|Delete project)$/)).toBeNull();
  });
});

describe('a record form', () => {
  it('names each invalid field, and shows its message there', async () => {
    await openSection('Edit');

    await enterTexts({ 'Project name': ' ', 'Disturbed area': '0' });
    await press('Save');

    expect(screen.getByText('Check Project name and Disturbed area.')).toBeVisible();
    expect(screen.getByText('Enter a project name.')).toBeVisible();
    expect(screen.getByText('Acres must be greater than 0 and at most 100,000.')).toBeVisible();
  });

  it('does not overwrite a field that a colleague changed while it was open', async () => {
    const phone = await openSection('Edit');
    await office.updateRecord('projects', projectId, { address: '12 Mill Road' });
    await phone.syncNow();

    await enterText('Disturbed area', ' 3.2 ');
    await press('Save');

    expect(await office.getRecord('projects', projectId)).toMatchObject({
      address: '12 Mill Road',
      disturbedAcres: 3.2,
    });
  });

  it.each([
    [',', '1,250', 1.25],
    ['.', '1,250', 1250],
    [',', '1,250.5', 1250.5],
  ])('with the decimal separator "%s" reads %s as %d', async (decimalSeparator, text, expected) => {
    const phone = await openSection('Overview');
    phone.decimalSeparator = decimalSeparator;

    await press('Edit');
    await enterText('Disturbed area', text);
    await press('Save');

    expect((await office.getRecord('projects', projectId)).disturbedAcres).toBe(expected);
  });

  it('asks before discarding typed text', async () => {
    await openSection('Edit');
    await enterText('Address', '12 Mill Road');

    await pressBack();
    await press('Keep editing');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Mill Road');

    await pressBack();
    await press('Discard');
    expect(screen.queryByLabelText('Address')).toBeNull();
    expect((await office.getRecord('projects', projectId)).address).toBe('');
  });

  it('keeps typed text when the phone is too full to save it', async () => {
    const phone = await openSection('Edit');
    await enterText('Address', '12 Mill Road');
    phone.storage.capacity = 0;

    await press('Save');

    expect(screen.getByText(/out of storage/)).toBeVisible();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Mill Road');
  });

  it('keeps typed text when a field crashes', async () => {
    const location = { type: 'Point', coordinates: [-77.9, 38.55] };
    await office.createRecord('complaints', {
      projectId,
      description: 'Mud',
      receivedDate: office.today,
      location,
    });
    const phone = await openSection('Complaints');
    await press('Mud');
    await enterText('Description', 'Mud on Mill Road');
    const { MapView } = phone;
    const errorLog = jest.spyOn(console, 'error').mockImplementation();

    phone.MapView = () => {
      throw new Error('The map crashed.');
    };
    await chooseOption('Status', 'Investigating');
    errorLog.mockRestore();
    phone.MapView = MapView;
    await press('Try again');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mud on Mill Road');
  });

  it('lists the open work item that blocks the Closed status', async () => {
    await office.createRecord('work-items', {
      projectId,
      description: 'Repair the silt fence',
      dueDate: office.today,
    });
    await openSection('Edit');

    await chooseOption('Status', 'Closed');
    await press('Save');

    expect(screen.getByTestId('dialog')).toHaveTextContent(
      /Finish 1 open work item.*Repair the silt fence/,
    );
  });

  it('creates a contact from a contact field and selects it', async () => {
    await openSection('Edit');

    await press('Owner');
    await enterText('Search contacts', 'Maria Soto');
    await pressInOrder('New contact', 'Save', 'Save');

    const [contact] = await office.listRecords('contacts');
    expect(contact.name).toBe('Maria Soto');
    expect((await office.getRecord('projects', projectId)).ownerContactId).toBe(contact.id);
  });
});

describe('an unsaved form', () => {
  async function enterAddress() {
    const phone = await openSection('Edit');
    await enterText('Address', '12 Mill');
    await enterText('Address', '12 Mill Road');
    return phone;
  }

  it('reopens with its text after each restart', async () => {
    const phone = await enterAddress();

    await phone.restartApp();
    await phone.restartApp();

    expect(screen.getByText('Your unsaved changes were restored.')).toBeVisible();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Mill Road');
  });

  it('reopens after a forced sign-out', async () => {
    const phone = await enterAddress();
    phone.setFault(() => 'unauthorized');
    await phone.syncNow();
    phone.setFault(() => null);

    await enterText('Password', office.logins.reviewer.password);
    await press('Sign in');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Mill Road');
  });

  it('merges with the edits that a colleague made before the restart', async () => {
    const phone = await enterAddress();
    await office.updateRecord('projects', projectId, { address: '9 Elm Court', disturbedAcres: 4 });
    await phone.syncNow();

    await phone.restartApp();
    await press('Save');

    expect(await office.getRecord('projects', projectId)).toMatchObject({
      address: '12 Mill Road',
      disturbedAcres: 4,
    });
    expect(await office.listRecords('activity-entries')).toContainEqual(
      expect.objectContaining({ kind: 'conflict' }),
    );
  });

  it.each([
    ['saved', () => press('Save')],
    ['discarded', () => pressBack().then(() => press('Discard'))],
    ['cleared', () => enterText('Address', '')],
  ])('stays closed once it was %s', async (_outcome, finishForm) => {
    const phone = await enterAddress();

    await finishForm();
    await phone.restartApp();

    expect(screen.queryByLabelText('Address')).toBeNull();
  });
});

describe('plans', () => {
  it('fills in the next revision, the date and the reviewer', async () => {
    await office.createRecord('submittals', { projectId, revision: 2, receivedDate: '2024-03-01' });
    await openSection('Plans');

    await press('Add plan submittal');
    await chooseOption('Decision', 'Approved');
    await press('Save');

    expect(screen.getByText('Revision 3')).toBeVisible();
    expect((await office.listRecords('submittals')).at(-1)).toMatchObject({
      receivedDate: office.today,
      reviewerId: office.logins.reviewer.user.id,
      decision: 'approved',
    });
  });

  it('attaches a file that another phone can open', async () => {
    await openSection('Plans');
    await pressInOrder('Add plan submittal', 'Attach files', 'Save');
    screen.unmount();

    const otherPhone = await openSection('Plans', 'inspector');
    await pressInOrder('Revision 1', 'Grading plan.pdf', 'Open in another app');

    const [file] = await office.listRecords('photo-records');
    expect(await office.listRecords('submittals')).toMatchObject([
      { attachmentUrls: [getPhotoUrl(file.id)] },
    ]);
    const [{ fileName, bytes }] = otherPhone.sharing.sharedFiles;
    expect([fileName, Buffer.from(bytes).toString()]).toEqual(['Grading plan.pdf', '%PDF-1.4\n']);
  });

  it('refuses a file over 100 MB', async () => {
    const phone = await openSection('Plans');
    phone.documentPicker.nextFile!.byteCount = 101 * 2 ** 20;

    await pressInOrder('Add plan submittal', 'Attach files');

    expect(screen.getByText('Grading plan.pdf is over the limit of 100 MB.')).toBeOnTheScreen();
    expect(await office.listRecords('photo-records')).toEqual([]);
  });
});

describe('fees and bonds', () => {
  beforeEach(async () => {
    await office.createRecord('fee-types', { name: 'Plan review', defaultAmount: '400' });
    await office.createRecord('fee-types', { name: 'Permit', defaultAmount: '150' });
  });

  it('fills in the usual amount of the type that was chosen last', async () => {
    await openSection('Fees & Bonds');
    await press('Add fee');

    await chooseOption('Type', 'Plan review');
    await chooseOption('Type', 'Permit');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150.00');
  });

  it('keeps a typed amount, with its dollar sign and comma', async () => {
    await openSection('Fees & Bonds');
    await press('Add fee');

    await enterText('Amount', '$1,250.00');
    await chooseOption('Type', 'Permit');
    await press('Save');

    expect(await office.listRecords('fees')).toMatchObject([{ type: 'Permit', amount: '1250.00' }]);
  });

  it('shows the balance of a partly released bond', async () => {
    await office.createRecord('bonds', {
      projectId,
      type: 'Performance',
      amount: '5000',
      postedDate: '2024-03-01',
    });
    await openSection('Fees & Bonds');

    await press('Performance');
    await chooseOption('Status', 'Partially released');
    await enterText('Released so far', '1200.50');
    await press('Save');

    expect(screen.getByText('Balance $3,799.50')).toBeVisible();
  });

  it('deletes a fee after a confirmation', async () => {
    await office.createRecord('fees', {
      projectId,
      type: 'Permit',
      amount: '150',
      dueDate: office.today,
    });
    await openSection('Fees & Bonds');

    await pressInOrder('Permit', 'Delete fee', 'Delete');

    expect(screen.getByText('No fees or bonds yet')).toBeVisible();
    expect(await office.listRecords('fees')).toEqual([]);
  });
});

describe('photos in a form', () => {
  async function openNewComplaint() {
    const phone = await openSection('Complaints', 'inspector');
    await press('Add complaint');
    await enterText('Description', 'Mud on Mill Road');
    return phone;
  }

  it('links to Settings when the camera is denied', async () => {
    const phone = await openNewComplaint();
    phone.camera.isPermissionGranted = false;

    await pressInOrder('Take photo', 'Open Settings');

    expect(screen.queryByLabelText('Photo 1')).toBeNull();
    expect(phone.links.openedUrls).toEqual(['app-settings:']);
  });

  it('restores the text and the photo when the app is killed with the camera open', async () => {
    const phone = await openNewComplaint();
    await press('Take photo');
    phone.camera.interruptNextCapture();
    await press('Take photo');

    await phone.restartApp();
    await press('Save');

    const [complaint] = await office.listRecords('complaints');
    expect(complaint).toMatchObject({ projectId, description: 'Mud on Mill Road' });
    expect(await office.listRecords('photo-records')).toMatchObject([
      { parentId: complaint.id },
      { parentId: complaint.id },
    ]);
  });

  it('closes without a question while nothing was entered', async () => {
    await openSection('Complaints');
    await press('Add complaint');

    await pressBack();

    expect(screen.queryByLabelText('Description')).toBeNull();
  });

  it('deletes the photo of a form that is discarded after a restart', async () => {
    const phone = await openSection('Complaints');
    await pressInOrder('Add complaint', 'Take photo');
    await phone.restartApp();
    expect(screen.getByLabelText('Photo 1')).toBeVisible();

    await pressBack();
    await press('Discard');

    expect(await office.listRecords('photo-records')).toEqual([]);
  });

  it('deletes the photos of a discarded form', async () => {
    await openNewComplaint();
    await press('Take photo');

    await pressBack();
    await press('Discard');

    expect(await office.listRecords('photo-records')).toEqual([]);
  });

  it('deletes a removed photo only when the form is saved', async () => {
    await openNewComplaint();
    await pressInOrder(
      'Take photo',
      'Save',
      'Mud on Mill Road',
      'Photo 1',
      'Remove photo',
      'Remove',
    );
    expect(await office.listRecords('photo-records')).toHaveLength(1);

    await press('Save');

    expect(await office.listRecords('photo-records')).toEqual([]);
  });
});

describe('activity', () => {
  it('lists a new comment after an earlier status change', async () => {
    await office.updateRecord('projects', projectId, { status: 'in_review' });
    await openSection('Activity', 'inspector');

    await enterText('Write a comment', 'Called the owner.');
    await press('Post');

    const [first, second] = screen.getAllByText(/to In review|Called the owner/);
    expect(first).toHaveTextContent(/^Ada Admin changed/);
    expect(second).toHaveTextContent('Called the owner.');
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
  });

  it('keeps an unposted comment through a restart', async () => {
    const phone = await openSection('Activity');
    await enterText('Write a comment', 'Called the');

    await phone.restartApp();
    await pressInOrder('Oak Ridge', 'Activity');

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Called the');
  });
});
