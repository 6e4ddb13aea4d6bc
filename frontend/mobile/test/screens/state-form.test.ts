import { addCalendarDays } from '@siltline/domain/dates';
import {
  chooseOption,
  enterText,
  fireEvent,
  pressInOrder,
  runAction,
  screen,
  setSwitch,
  startPhone,
  within,
} from '../support';
import { createSite, openProjectInspections } from './inspection-fixtures';
import { ITEM_INPUTS, SECTIONS } from './state-form-fixture';

const PICKER_LABELS = ['Answer type', 'Depends on', 'Ask when the answer is'];
const TIMEOUT_MS = 300_000;

/** A query by role takes seconds on a screen of this size. */
function pressText(text: string) {
  const element = screen.queryAllByLabelText(text).at(-1) ?? screen.getAllByText(text).at(-1)!;
  return runAction(() => fireEvent.press(element));
}

async function pressTexts(...texts: string[]) {
  for (const text of texts) await pressText(text);
}

async function applyForm(openerText: string, inputs: Record<string, string | boolean>) {
  await pressText(openerText);
  for (const [label, value] of Object.entries(inputs)) {
    if (typeof value === 'boolean') await setSwitch(label, value);
    else if (PICKER_LABELS.includes(label)) await chooseOption(label, value);
    else if (label === 'Only for these BMP types') await pressTexts(label, value, 'Done');
    else await enterText(label, value);
  }
  await pressText('Apply');
}

async function buildForm() {
  await pressInOrder('More', /^Checklists/, 'New checklist');
  await applyForm('Untitled checklist', {
    Name: 'State form',
    'Certification statement': 'This report is true and complete.',
  });
  for (const [title, texts] of Object.entries(SECTIONS)) {
    await pressText('Sections');
    await applyForm('Add section', { 'Section title': title });
    await pressText('Items');
    await applyForm('Paste', { 'Items, one on each line': texts.join('\n') });
  }
  await applyForm('Every BMP', { 'Repeat for each BMP': true });
  await applyForm('Ponds', { 'Repeat for each BMP': true, 'Only for these BMP types': 'Dry pond' });
  for (const [text, inputs] of Object.entries(ITEM_INPUTS)) await applyForm(text, inputs);
  await pressTexts('Save', 'Save checklist');
}

function enterItemText(itemText: string, label: string, text: string, index = 0) {
  const card = screen
    .getAllByTestId(/^item /)
    .filter((element) => within(element).queryByText(itemText))[index];
  const input = within(card).getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

async function fillInForm() {
  await openProjectInspections();
  await pressInOrder('Start inspection', /State form/, 'Select all 2 BMPs', 'Start');
  await pressTexts('Fail: Silt fence is intact', 'Photo: Silt fence is intact');
  await enterItemText('Silt fence is intact', 'Note', 'Torn beside the Peña lot');
  await pressTexts(
    'Create work item',
    'Save',
    'N/A: Channels are lined',
    'Oily: Appearance of discharge',
  );
  await enterItemText('Length of damaged fence', 'Measurement', '40');
  await enterItemText('Vegetative cover', 'Measurement', '55');
  await enterItemText('Source of the sheen', 'Answer', 'Leaking excavator');
  await enterItemText('pH of discharge', 'Measurement', '7.2');
  await enterItemText('Sediment depth', 'Measurement', '9.5');
  await enterItemText('Sediment depth', 'Measurement', '1', 1);
  for (const button of screen.getAllByLabelText(/^Pass the rest of/))
    await runAction(() => fireEvent.press(button));
  await enterText('Certificate number', 'ESC-42');
  await pressTexts('Submit', 'Certify and submit');
}

async function editFormTwice() {
  await pressInOrder('More', /^Checklists/, /State form/, 'Edit checklist');
  await applyForm('Vegetative cover', { 'Item text': 'Grass cover', 'Lower limit': '50' });
  await pressTexts('Save', 'Save version', 'Edit checklist');
  await pressTexts('Actions: Permit is posted', 'Remove', 'Actions: Perimeter', 'Move up', 'Done');
  await pressTexts('Save', 'Save version');
}

it(
  'shows a state form in its original version, and shares its PDF, after it is built, filled in offline and edited twice',
  async () => {
    const { office, createBmp } = await createSite({}, 'real server');
    const swaleType = await office.createRecord('bmp-types', {
      name: 'Bioswale',
      removalSedimentPct: 80,
      removalNPct: 70,
      removalPPct: 75,
    });
    await createBmp('North pond');
    await createBmp('West swale', { bmpTypeId: swaleType.id });
    const phone = await startPhone(office, 'admin');

    await buildForm();
    await phone.restartApp();
    await phone.setOnline(false);
    await fillInForm();
    expect(await office.listRecords('inspections')).toEqual([]);
    await phone.setOnline(true);
    const [inspection] = await office.listRecords('inspections');
    await phone.restartApp();
    await editFormTwice();
    await phone.restartApp();
    await openProjectInspections();
    await pressInOrder(/Non-compliant/, 'Share PDF');
    const pdf = Buffer.from(phone.sharing.sharedFiles[0].bytes);

    const versions = await office.listRecords('template-versions', {
      templateId: inspection.templateId,
    });
    expect(versions.map(({ sections, items }) => [sections.length, items.length])).toEqual([
      [7, 38],
      [7, 38],
      [7, 37],
    ]);
    expect(inspection).toMatchObject({
      status: 'submitted',
      templateVersion: 1,
      result: 'non_compliant',
    });
    expect(await office.listRecords('work-items')).toMatchObject([
      { dueDate: addCalendarDays(office.today, 2) },
    ]);
    expect(screen.getAllByTestId(/^item /)[0]).toHaveTextContent(/Permit is posted/);
    expect(screen.getByText(/Passes at 70% or more/)).toBeVisible();
    expect(pdf.toString('latin1')).toMatch(/^%PDF-/);
  },
  TIMEOUT_MS,
);
