import { addCalendarDays } from '@siltline/domain/dates';
import { PALETTES } from '@siltline/theme';
import * as itemCardModule from '../../src/screens/inspections/checklist/ItemCard';
import * as draftFormModule from '../../src/screens/inspections/draft/DraftForm';
import {
  API_KINDS,
  chooseDate,
  enterText,
  enterTexts,
  fireEvent,
  press,
  pressBack,
  pressInOrder,
  runAction,
  screen,
  setSwitch,
  startPhone,
} from '../support';
import {
  BMP_CHECKLIST,
  DEPTH,
  FENCE,
  INLET,
  createSite,
  getItem,
  openProjectInspections,
  startInspection,
  submitInspection,
} from './inspection-fixtures';

async function openDraft(...parameters: Parameters<typeof createSite>) {
  const site = await createSite(...parameters);
  const phone = await startPhone(site.office, 'inspector');
  await startInspection();
  const getInspection = async () => (await site.office.listRecords('inspections'))[0];
  return { ...site, phone, getInspection };
}

describe.each(API_KINDS)('with the %s', (apiKind) => {
  it('acceptance: an offline inspection with 2 photos syncs after reconnecting', async () => {
    const { office } = await createSite({}, apiKind);
    const phone = await startPhone(office, 'inspector');
    await phone.setOnline(false);

    await startInspection();
    await pressInOrder('Fail: Silt fence', 'Photo: Silt fence', 'Pass: Inlets', 'Photo: Inlets');
    await submitInspection();
    expect(screen.getByText('Pending sync')).toBeVisible();
    expect(await office.listRecords('inspections')).toEqual([]);

    await phone.setOnline(true);
    expect(screen.getByText('Synced')).toBeVisible();
    expect(await office.listRecords('inspections')).toMatchObject([
      { status: 'submitted', result: 'non_compliant' },
    ]);
    const uploadedPhoto = { url: expect.stringMatching(/^\/photos\//) };
    expect(await office.listRecords('photo-records')).toMatchObject([uploadedPhoto, uploadedPhoto]);
  });

  it('acceptance: an unanswered item blocks submission and is highlighted', async () => {
    const { phone, getInspection } = await openDraft({}, apiKind);

    await pressInOrder('Pass: Silt fence', 'Submit');
    expect(screen.getByText('Answer "Inlets".')).toBeOnTheScreen();
    await press('Show me');

    const highlight = { borderColor: PALETTES.light.danger };
    expect(screen.getByTestId('item inlet')).toHaveStyle(highlight);
    expect(screen.getByTestId('item fence')).not.toHaveStyle(highlight);
    expect(getItem('inlet').getByText('Answer this item.')).toBeVisible();
    await phone.syncNow();
    expect((await getInspection()).status).toBe('draft');
  });

  it('acceptance: a Fail raises an open work item, and its BMP needs maintenance', async () => {
    const { office, project, owner, createBmp } = await createSite(BMP_CHECKLIST, apiKind);
    const pond = await createBmp('North pond');
    const otherPond = await createBmp('South pond');
    await startPhone(office, 'inspector');
    await openProjectInspections();
    await pressInOrder('Start inspection', 'Select all 2 BMPs', 'Start');

    await pressInOrder('Fail: Outlet, North pond', 'Create work item', 'Save');

    expect(await office.listRecords('work-items')).toMatchObject([
      {
        status: 'open',
        projectId: project.id,
        bmpId: pond.id,
        description: 'Clear the outlet.',
        dueDate: addCalendarDays(office.today, 3),
        assigneeContactId: owner.id,
      },
    ]);
    expect((await office.getRecord('bmps', pond.id)).status).toBe('needs_maintenance');
    expect((await office.getRecord('bmps', otherPond.id)).status).toBe('installed');
    await pressBack();
    await press('BMPs');
    expect(screen.getByRole('button', { name: /North pond/ })).toHaveTextContent(
      /Needs maintenance/,
    );
  });

  it('acceptance: a denied camera shows a notice with a Settings link', async () => {
    const { office, phone } = await openDraft({}, apiKind);
    phone.camera.isPermissionGranted = false;

    await pressInOrder('Photo: Inlets', 'Open Settings');

    expect(getItem('inlet').getByText('Camera access is off')).toBeVisible();
    expect(phone.links.openedUrls).toEqual(['app-settings:']);
    expect(await office.listRecords('photo-records')).toEqual([]);
  });
});

describe('the confirmation', () => {
  async function failBothPonds() {
    const { office, createBmp } = await createSite(BMP_CHECKLIST);
    await createBmp('North pond');
    await createBmp('South pond');
    await startPhone(office, 'inspector');
    await openProjectInspections();
    await pressInOrder('Start inspection', 'Select all 2 BMPs', 'Start');
    await pressInOrder('Fail: Outlet, North pond', 'Create work item', 'Save');
    await press('Fail: Outlet, South pond');
  }

  it('counts the failures that have no work item', async () => {
    await failBothPonds();

    await press('Submit');

    expect(screen.getByText(/1 failure has no open work item/)).toBeVisible();
  });

  it('mentions no work items when every failure has one', async () => {
    await failBothPonds();

    await pressInOrder('Create work item', 'Save', 'Submit');

    expect(screen.getByText(/^Result:/)).not.toHaveTextContent(/work item/);
  });
});

describe('answering', () => {
  it('shows no overall result before the first answer', async () => {
    await openDraft();
    expect(screen.getByText('Overall result so far: —')).toBeVisible();

    await press('Pass: Silt fence');

    expect(screen.getByText('Overall result so far: Compliant')).toBeVisible();
  });

  it('passes the rest of a section, and undoes only that', async () => {
    await openDraft({ items: [FENCE, INLET, DEPTH] });

    await pressInOrder('Pass: Silt fence', 'Pass the rest of Checklist');
    expect(screen.getByLabelText('Pass: Inlets')).toBeChecked();
    await press('Undo passing the rest of Checklist');

    expect(screen.getByLabelText('Pass: Inlets')).not.toBeChecked();
    expect(screen.getByLabelText('Pass: Silt fence')).toBeChecked();
  });

  it('jumps to the next unanswered item after the last answer', async () => {
    await openDraft({ items: [FENCE, INLET, DEPTH] });

    await pressInOrder('Pass: Inlets', 'Next unanswered item');

    expect(screen.getByTestId('item depth')).toHaveStyle({ borderColor: PALETTES.light.primary });
  });

  it('asks a dependent item only after the option that it depends on', async () => {
    const options = [{ label: 'None' }, { label: 'Gullies', fails: true }];
    const erosion = { key: 'erosion', text: 'Erosion', answerType: 'choice', options };
    const { getInspection } = await openDraft({
      items: [erosion, { ...DEPTH, condition: { itemKey: 'erosion', equals: 'Gullies' } }],
    });
    expect(screen.queryByText('Sediment depth')).toBeNull();

    await press('Gullies: Erosion');
    await enterText('Measurement', '2.5');
    await submitInspection();

    expect((await getInspection()).responses).toMatchObject([
      { value: 'Gullies', answer: 'fail' },
      { value: 2.5, answer: 'pass' },
    ]);
  });

  it('shows the previous finding across versions, and offers no second work item', async () => {
    const { office, template, createInspection, createWorkItem } = await createSite();
    await createInspection();
    await createWorkItem({ itemKey: 'inlet' });
    await office.updateRecord('templates', template.id, {
      items: [{ ...INLET, text: 'Drains' }, FENCE],
    });
    await (await startPhone(office, 'inspector')).setOnline(false);
    await startInspection();

    await press('Fail: Drains');

    expect(screen.getByTestId('item inlet')).toHaveTextContent(
      /Last time, Mar 5, 2026 · FailAsked as “Inlets” Full of leaves.*Open work itemClean the inlet/,
    );
    expect(screen.queryByText('Create work item')).toBeNull();
  });

  it('offers a work item for a BMP although another BMP has one open for that item', async () => {
    const { office, createBmp, createWorkItem } = await createSite();
    await createBmp('North pond');
    await createWorkItem({ itemKey: 'inlet', bmpId: (await createBmp('South pond')).id });
    await startPhone(office, 'inspector');
    await openProjectInspections();
    await pressInOrder('Start inspection', 'BMPs inspected', /North pond/, 'Done', 'Start');

    await press('Fail: Inlets');

    expect(screen.getByText('Create work item')).toBeVisible();
  });

  it('keeps its version and answers when the checklist is edited and retired', async () => {
    const { office, template } = await createSite();
    const phone = await startPhone(office, 'inspector');
    await phone.setOnline(false);
    await startInspection();
    await press('N/A: Silt fence');

    await office.updateRecord('templates', template.id, { items: [DEPTH, INLET], active: false });
    await phone.setOnline(true);

    expect(screen.getByLabelText('N/A: Silt fence')).toBeChecked();
    await press('Pass: Inlets');
    await submitInspection();
    expect(await office.listRecords('inspections')).toMatchObject([
      { status: 'submitted', templateVersion: 1 },
    ]);
  });
});

describe('typed input', () => {
  it('keeps a trailing decimal point', async () => {
    await openDraft({ items: [DEPTH] });

    await enterText('Measurement', '3.');

    expect(screen.getByLabelText('Measurement')).toHaveDisplayValue('3.');
  });

  it('survives a restart, even when it is not a valid number', async () => {
    const { phone } = await openDraft({ items: [DEPTH] });
    await phone.setOnline(false);
    await press('Note: Sediment depth');
    await enterTexts({ Measurement: '3.2.1', Note: 'At the riser' });

    await phone.restartApp();
    await pressInOrder('Inspections', 'Drafts 1', /Oak Ridge/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('At the riser');
    expect(screen.getByLabelText('Measurement')).toHaveDisplayValue('3.2.1');
    expect(screen.getByText('Enter a number, such as 3.2.')).toBeVisible();
  });

  it('is submitted when an answer and Submit follow before it is saved', async () => {
    const { getInspection } = await openDraft({ items: [INLET] });
    await press('Note: Inlets');

    await runAction(() => {
      fireEvent.changeText(screen.getByLabelText('Note'), 'Full of leaves');
      fireEvent.press(screen.getByLabelText('Fail: Inlets'));
      fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    });
    await press('Submit inspection');

    expect(await getInspection()).toMatchObject({
      status: 'submitted',
      responses: [{ answer: 'fail', note: 'Full of leaves' }],
    });
  });

  it('blocks submitting and asks before leaving while it cannot be saved', async () => {
    await openDraft({ items: [INLET] });
    await press('Note: Inlets');
    await enterText('Note', 'x'.repeat(10_001));

    await pressInOrder('Pass: Inlets', 'Submit', 'Show me');
    expect(screen.getByText('Not saved. Use at most 10,000 characters.')).toBeVisible();
    await pressBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('that cannot be saved is still there when its item is shown again', async () => {
    await openDraft({
      items: [INLET, { ...DEPTH, condition: { itemKey: 'inlet', equals: 'fail' } }],
    });
    const longNote = 'x'.repeat(10_001);
    await pressInOrder('Fail: Inlets', 'Note: Sediment depth');
    await enterText('Note', longNote);

    await pressInOrder('Pass: Inlets', 'Fail: Inlets');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(longNote);
  });
});

describe('photos', () => {
  it('do not appear in the next inspection', async () => {
    const { office } = await openDraft({ items: [INLET] });
    await pressInOrder('Pass: Inlets', 'Photo: Inlets');
    await submitInspection();
    await pressBack();

    await pressInOrder('Start inspection', 'Start');
    expect(screen.queryByLabelText('Photo 1')).toBeNull();
    await press('Pass: Inlets');
    await submitInspection();

    const inspections = await office.listRecords('inspections');
    expect(inspections.map(({ responses }) => responses[0].photoIds.length)).toEqual([1, 0]);
  });

  it('return to their item, with the draft, when the app is killed while the camera is open', async () => {
    const { phone } = await openDraft();
    await phone.setOnline(false);
    await pressInOrder('Fail: Inlets', 'Note: Inlets');
    await enterText('Note', 'Full of leaves');
    phone.camera.interruptNextCapture();
    await press('Photo: Inlets');

    await phone.restartApp();

    expect(screen.getByLabelText('Fail: Inlets')).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Full of leaves');
    expect(getItem('inlet').getByLabelText('Photo 1')).toBeVisible();
    expect(getItem('fence').queryByLabelText('Photo 1')).toBeNull();
  });

  it('return to the overview when the app is killed while its camera is open', async () => {
    const { phone, getInspection } = await openDraft();
    phone.camera.interruptNextCapture();
    await pressInOrder('Photos and details', 'Take photo');

    await phone.restartApp();
    await phone.syncNow();

    expect((await getInspection()).overviewPhotoIds).toHaveLength(1);
  });

  it('are submitted although Submit was pressed before they were stored', async () => {
    const { phone, getInspection } = await openDraft({ items: [INLET] });
    const photo = await phone.camera.takePhoto();
    let finishCapture;
    phone.camera.takePhoto = () => new Promise((resolve) => (finishCapture = () => resolve(photo)));
    await pressInOrder('Pass: Inlets', 'Photo: Inlets', 'Submit');
    expect(screen.queryByText('Submit this inspection?')).toBeNull();

    await runAction(finishCapture);
    await press('Submit inspection');

    expect((await getInspection()).responses[0].photoIds).toHaveLength(1);
  });

  it('can be removed from a draft', async () => {
    const { office, getInspection } = await openDraft();

    await pressInOrder('Photo: Inlets', 'Photo 1', /^Remove/, 'Remove');

    expect((await getInspection()).responses).toMatchObject([{ photoIds: [] }]);
    expect(await office.listRecords('photo-records')).toEqual([]);
  });
});

describe('submitting', () => {
  it('says where each missing answer, photo, note and certification is', async () => {
    await openDraft({
      items: [{ ...FENCE, requiresNoteOnFail: true }, INLET],
      certificationStatement: 'This is true.',
    });

    await pressInOrder('Fail: Silt fence', 'Submit');
    expect(screen.getByTestId('dialog')).toHaveTextContent(
      /3 things.*Add a photo and a note to "Silt fence".*Answer "Inlets".*Confirm the certification/,
    );
    await press('Show me');

    expect(getItem('fence').getByText('A Fail here needs a photo and a note.')).toBeVisible();
    expect(screen.getByText('Enter your certificate number.')).toBeVisible();
  });

  it('records the visit details, the certification and the chosen result', async () => {
    const { getInspection } = await openDraft({
      items: [INLET],
      certificationStatement: 'This is true.',
    });

    await pressInOrder(
      'Cloudy',
      'Photos and details',
      'After rain',
      'Fail: Inlets',
      'Non-compliant',
    );
    await chooseDate('Date', '2026-03-05');
    await enterTexts({
      Rainfall: '0.75',
      'Who was on site': 'Olga Owner',
      'Certificate number': 'ESC-42',
    });
    await press('Submit');
    expect(screen.getByTestId('dialog')).toHaveTextContent(
      /Your answers suggest Minor issues.*This is true/,
    );
    await press('Certify and submit');

    expect(screen.getByText(/^Mar 5, 2026, /)).toBeVisible();
    expect(await getInspection()).toMatchObject({
      weather: 'Cloudy',
      visitType: 'after_rain',
      rainfallInches: 0.75,
      attendees: 'Olga Owner',
      result: 'non_compliant',
      certification: { name: 'Ines Inspector', certificateNumber: 'ESC-42' },
    });
  });

  it('needs no answers when the site could not be accessed', async () => {
    const { getInspection } = await openDraft();

    await setSwitch('Site could not be accessed', true);
    await submitInspection();

    expect(screen.getByText('No access')).toBeVisible();
    expect(await getInspection()).toMatchObject({
      status: 'submitted',
      siteInaccessible: true,
      result: null,
    });
  });
});

it('renders only the answered item, and not the form around it', async () => {
  const itemSpy = jest.spyOn(itemCardModule, 'ItemCard');
  const formSpy = jest.spyOn(draftFormModule, 'DraftForm');
  await openDraft();
  itemSpy.mockClear();
  formSpy.mockClear();

  await press('Fail: Inlets');

  expect(itemSpy.mock.calls.map(([{ question }]) => question.item.text)).toEqual(['Inlets']);
  expect(formSpy).not.toHaveBeenCalled();
});

describe('an open draft', () => {
  let office, phone, inspectionId;
  beforeEach(async () => {
    const draft = await openDraft();
    ({ office, phone } = draft);
    await phone.syncNow();
    inspectionId = (await draft.getInspection()).id;
  });

  it('shows an answer that a sync brings', async () => {
    const responses = [{ key: FENCE.key, answer: 'fail' }];
    await office.updateRecord('inspections', inspectionId, { responses });

    await phone.syncNow();

    expect(screen.getByLabelText('Fail: Silt fence')).toBeChecked();
  });

  it('closes when a sync brings its deletion', async () => {
    await office.deleteRecord('inspections', inspectionId);

    await phone.syncNow();

    expect(screen.queryByLabelText('Fail: Silt fence')).toBeNull();
  });
});
