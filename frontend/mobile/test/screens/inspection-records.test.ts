import { addCalendarDays } from '@siltline/domain/dates';
import {
  chooseDate,
  enterText,
  press,
  pressBack,
  pressInOrder,
  screen,
  startPhone,
} from '../support';
import {
  BMP_CHECKLIST,
  INLET,
  createSite,
  getItem,
  openProjectInspections,
  startInspection,
  submitInspection,
} from './inspection-fixtures';

describe('starting', () => {
  it('offers to resume a draft at the project', async () => {
    const { office } = await createSite();
    await startPhone(office, 'inspector');
    await startInspection();
    await press('Pass: Inlets');
    await pressBack();

    await pressInOrder('Start inspection', 'Resume draft');

    expect(screen.getByLabelText('Pass: Inlets')).toBeChecked();
    expect(await office.listRecords('inspections')).toHaveLength(1);
  });

  it('from a due BMP selects that BMP and the BMP checklist', async () => {
    const { office, createBmp } = await createSite();
    await office.createRecord('templates', { name: 'Maintenance', ...BMP_CHECKLIST });
    await createBmp('North pond', { installDate: '2020-01-01', maintenanceIntervalDays: 365 });
    await startPhone(office, 'inspector');

    await pressInOrder('Inspections', 'Inspect North pond', 'Start');

    expect(screen.getByText('Structure: North pond')).toBeVisible();
  });

  it('asks for BMPs when the checklist covers nothing else', async () => {
    const { office, createBmp } = await createSite(BMP_CHECKLIST);
    await createBmp('North pond');
    await startPhone(office, 'inspector');

    await startInspection();

    expect(
      screen.getByText('Choose at least one BMP of a type that this checklist covers.'),
    ).toBeVisible();
  });

  it('does not offer a retired checklist', async () => {
    const { office } = await createSite({ active: false });
    await startPhone(office, 'inspector');

    await pressInOrder('Inspections', 'Start inspection');

    expect(screen.getByText('No checklists yet')).toBeVisible();
  });
});

describe('a draft', () => {
  it('is deleted with its photos', async () => {
    const { office } = await createSite();
    await startPhone(office, 'inspector');
    await startInspection();

    await pressInOrder('Photo: Inlets', 'Delete inspection', 'Delete');

    expect(screen.getByText('No inspections yet')).toBeVisible();
    expect(await office.listRecords('inspections')).toEqual([]);
    expect(await office.listRecords('photo-records')).toEqual([]);
  });

  it('is read-only for a colleague', async () => {
    const { office, createInspection } = await createSite();
    await createInspection({ status: 'draft' });
    await startPhone(office, 'inspector');
    await openProjectInspections();

    await press(/Mar 5, 2026/);

    expect(screen.getByText(/This is a draft/)).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('that the server refused can be corrected and submitted again', async () => {
    const { office, createBmp } = await createSite({ items: [INLET] });
    const pond = await createBmp('North pond');
    const phone = await startPhone(office, 'inspector');
    await phone.setOnline(false);
    await pressInOrder(
      'Inspections',
      'Start inspection',
      'Project',
      /Oak Ridge/,
      'Select its only BMP',
      'Start',
    );
    await pressInOrder('Fail: Inlets', 'Photo: Inlets');
    await submitInspection();
    await pressBack();
    await press('To sync 1');
    await office.deleteRecord('bmps', pond.id);
    await phone.setOnline(true);

    await pressInOrder('Edit', 'Photos and details', /^Clear BMPs/i);
    await submitInspection();

    expect(screen.getByText('Synced')).toBeVisible();
    expect(await office.listRecords('inspections')).toMatchObject([
      { status: 'submitted', responses: [{ answer: 'fail', photoIds: [expect.any(String)] }] },
    ]);
  });
});

describe('a submitted inspection', () => {
  it('cannot be changed or reopened by its inspector', async () => {
    const { office } = await createSite({ items: [INLET] });
    await startPhone(office, 'inspector');
    await startInspection();
    await press('Pass: Inlets');

    await submitInspection();

    expect(getItem('inlet').getByText('Pass')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByText('Reopen')).toBeNull();
  });

  it('is reopened with a reason, and its first submission keeps its answers and photos', async () => {
    const { office } = await createSite({ items: [INLET] });
    await startPhone(office, 'admin');
    await startInspection();
    await pressInOrder('Fail: Inlets', 'Photo: Inlets');
    await submitInspection();

    await pressInOrder('Reopen', 'Reopen inspection');
    expect(screen.getByText('Give the reason for reopening this inspection.')).toBeVisible();
    await enterText('Reason', 'Wrong inlet');
    await pressInOrder('Reopen inspection', 'Pass: Inlets', 'Photo 1', /^Remove/, 'Remove');
    await submitInspection();
    await press(/Earlier submission 1/);

    expect(
      screen.getByText(/This is an earlier submission.*by Ada Admin: Wrong inlet/),
    ).toBeVisible();
    expect(getItem('inlet').getByText('Fail')).toBeVisible();
    expect(getItem('inlet').getByLabelText('Photo 1')).toBeVisible();
    expect(await office.listRecords('inspections')).toMatchObject([
      { status: 'submitted', result: 'compliant' },
    ]);
  });

  it('is shared as a PDF once it has synced', async () => {
    const { office } = await createSite({ items: [INLET] }, 'real server');
    const phone = await startPhone(office, 'inspector');
    await startInspection();
    await phone.setOnline(false);
    await press('Pass: Inlets');
    await submitInspection();

    await press('Share PDF');
    expect(screen.getByText('The PDF is ready once this inspection has synced.')).toBeOnTheScreen();
    await phone.setOnline(true);
    await press('Share PDF');

    expect(phone.sharing.sharedFiles).toMatchObject([
      { fileName: `inspection-SW-1-${office.today}.pdf` },
    ]);
    expect(Buffer.from(phone.sharing.sharedFiles[0].bytes).toString('latin1')).toMatch(/^%PDF-/);
  });

  it('is fetched from its work item when the phone no longer keeps it', async () => {
    const { office, createInspection, createWorkItem } = await createSite();
    const { id } = await createInspection({ date: '2025-01-10T15:00:00.000Z' });
    await createInspection();
    await createWorkItem({ inspectionId: id });
    const phone = await startPhone(office, 'inspector');
    await phone.setOnline(false);

    await pressInOrder('Inspections', 'Work items 1', /Clean the inlet/, /Open inspection/);
    expect(screen.getByText('No connection')).toBeVisible();
    await phone.setOnline(true);

    expect(screen.getByText('Jan 10, 2025, 10:00 AM')).toBeVisible();
  });
});

describe('a work item', () => {
  it('is verified only with a closing photo', async () => {
    const { office, createWorkItem } = await createSite();
    const { id } = await createWorkItem({ status: 'done' });
    await startPhone(office, 'inspector');

    await pressInOrder(
      'Inspections',
      'Work items',
      'To verify',
      /Clean the inlet/,
      'Verified',
      'Save',
    );
    expect(
      screen.getByText('Attach a closing photo before marking this work item verified.'),
    ).toBeVisible();
    await pressInOrder('Take photo', 'Save');

    expect(screen.getByText('No work items to verify')).toBeVisible();
    expect((await office.getRecord('work-items', id)).status).toBe('verified');
  });

  it('is added to a project with a due date that is not in the past', async () => {
    const { office, project } = await createSite();
    await startPhone(office, 'inspector');
    await openProjectInspections();
    await pressInOrder('Work items', 'Add work item');
    await enterText('Description', 'Sweep the road');

    await chooseDate('Due date', addCalendarDays(office.today, -1));
    await press('Save');
    expect(screen.getByText('The due date cannot be before the created date.')).toBeVisible();
    await chooseDate('Due date', office.today);
    await press('Save');

    expect(screen.getByText('Sweep the road')).toBeVisible();
    expect(await office.listRecords('work-items')).toMatchObject([
      { projectId: project.id, dueDate: office.today },
    ]);
  });
});
