import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  API_KINDS,
  chooseOption,
  enterText,
  fireEvent,
  press,
  pressBack,
  pressInOrder,
  runAction,
  screen,
  startPhone,
} from '../support';
import { DEPTH, FENCE, INLET, createSite, openProjectInspections } from './inspection-fixtures';

const HEADER_HEIGHT = 100;

async function openTemplate(...parameters: Parameters<typeof createSite>) {
  const site = await createSite(...parameters);
  const phone = await startPhone(site.office, 'admin');
  await pressInOrder('More', /^Checklists/, /Site visit/);
  return {
    ...site,
    phone,
    getTemplate: () => site.office.getRecord('templates', site.template.id),
  };
}

async function openEditor(...parameters: Parameters<typeof createSite>) {
  const site = await openTemplate(...parameters);
  await press('Edit checklist');
  return site;
}

function listRowTitles() {
  return screen.getAllByTestId('outline row').map(({ props }) => props.children);
}

function swapItems() {
  return pressInOrder('Actions: Inlets', 'Move up', 'Done');
}

async function dragRow(
  sourceIndex: number,
  targetIndex: number,
  { scrollOffset = 0, endState = State.END as State } = {},
) {
  const rowHeight = screen.getAllByTestId('reorderable row')[0].props.style.height;
  const getY = (index: number) => HEADER_HEIGHT + (index + 0.5) * rowHeight - scrollOffset;
  const header = screen.getByTestId('reorderable header');
  await runAction(() => {
    fireEvent(header, 'layout', { nativeEvent: { layout: { height: HEADER_HEIGHT } } });
    screen.UNSAFE_root.findAll(({ props }) => props.onScroll && props.renderItem)
      .at(-1)!
      .props.onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  });
  const events = [
    { state: State.BEGAN, y: getY(sourceIndex) },
    ...[State.ACTIVE, State.ACTIVE, endState].map((state) => ({ state, y: getY(targetIndex) })),
  ];
  await runAction(() => fireGestureHandler(getByGestureTestId('row drag'), events));
}

describe.each(API_KINDS)('with the %s', (apiKind) => {
  it('acceptance: reordering makes a new version, and an earlier inspection keeps the old order', async () => {
    const { office, template, createInspection } = await createSite({}, apiKind);
    await createInspection();
    const phone = await startPhone(office, 'admin');
    await pressInOrder('More', /^Checklists/, /Site visit/, 'Edit checklist');

    await swapItems();
    await press('Save');
    expect(screen.getByText('1 moved')).toBeVisible();
    await enterText('Note', 'Inlets come first on the walk');
    await press('Save version');

    expect(screen.getByRole('button', { name: /Version 2 \(current\)/ })).toHaveTextContent(
      /Ada Admin.*0 inspections.*Inlets come first on the walk/,
    );
    expect(screen.getByRole('button', { name: /Version 1/ })).toHaveTextContent(/1 inspection/);
    expect(await office.getRecord('templates', template.id)).toMatchObject({
      version: 2,
      items: [{ key: 'inlet' }, { key: 'fence' }],
    });

    await phone.restartApp();
    await openProjectInspections();
    await press(/Mar 5, 2026/);
    const [firstItem, secondItem] = screen.getAllByTestId(/^item /);
    expect(firstItem).toHaveTextContent(/Silt fence.*Pass/);
    expect(secondItem).toHaveTextContent(/Inlets.*Fail/);
  });

  it('shows an offline edit as pending, then a notice that another edit came first', async () => {
    const { office, phone, template } = await openEditor({}, apiKind);
    await phone.setOnline(false);
    await swapItems();
    await pressInOrder('Save', 'Save version');
    expect(screen.getByText('Pending version')).toBeVisible();
    expect(screen.queryByText(/Version 2/)).toBeNull();

    await office.updateRecord('templates', template.id, { name: 'Weekly visit' });
    await phone.setOnline(true);

    expect(screen.getByText(/saved version 2 while Ada Admin was editing/)).toBeVisible();
    expect(await office.listRecords('template-versions')).toMatchObject([
      { version: 1 },
      { version: 2, name: 'Weekly visit', items: [FENCE, INLET] },
      { version: 3, name: 'Site visit', items: [INLET, FENCE] },
    ]);
  });
});

describe('dragging', () => {
  const SECTIONED_TEMPLATE = {
    sections: [
      { key: 'site', title: 'Site' },
      { key: 'basin', title: 'Basin' },
    ],
    items: [
      { ...FENCE, sectionKey: 'site' },
      { ...DEPTH, sectionKey: 'basin' },
    ],
  };

  it('moves an item into another section of a scrolled list', async () => {
    const { getTemplate } = await openEditor(SECTIONED_TEMPLATE);

    await dragRow(1, 3, { scrollOffset: 200 });
    await pressInOrder('Save', 'Save version');

    expect((await getTemplate()).items).toMatchObject([DEPTH, { ...FENCE, sectionKey: 'basin' }]);
  });

  it('moves a section with its items', async () => {
    await openEditor(SECTIONED_TEMPLATE);

    await press('Sections');
    await dragRow(1, 0);
    await press('Items');

    expect(listRowTitles()).toEqual(['Basin', 'Sediment depth', 'Site', 'Silt fence']);
  });

  it('leaves nothing to save after a canceled drag', async () => {
    await openEditor();

    await dragRow(0, 1, { endState: State.CANCELLED });
    await press('Save');

    expect(screen.getByText(/Nothing has changed/)).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('keeps unsaved work and an open form through a restart', async () => {
    const { phone } = await openEditor();
    await swapItems();
    await press(/^Silt fence/);
    await enterText('Item text', 'Perimeter controls');

    await phone.restartApp();
    await pressInOrder('More', /^Checklists/, /Unsaved changes/, 'Continue editing', 'Apply');

    expect(listRowTitles()).toEqual(['Inlets', 'Perimeter controls']);
  });

  it('forgets work that is discarded', async () => {
    await openEditor();
    await swapItems();

    await pressBack();
    await pressInOrder('Discard', 'Edit checklist');

    expect(listRowTitles()).toEqual(['Silt fence', 'Inlets']);
  });

  it('names an item that was moved above its condition, and keeps the edit', async () => {
    const condition = { itemKey: 'fence', equals: 'fail' };
    const { getTemplate } = await openEditor({ items: [FENCE, { ...INLET, condition }] });
    await swapItems();

    await press('Save');
    expect(
      screen.getByText('"Inlets" depends on "Silt fence", which does not come before it.'),
    ).toBeOnTheScreen();
    await press('Edit item');
    await chooseOption('Depends on', 'Always ask');
    await pressInOrder('Apply', 'Save', 'Save version');

    expect(await getTemplate()).toMatchObject({ version: 2, items: [INLET, FENCE] });
  });
});

describe('a checklist', () => {
  it('is restored as a new version', async () => {
    const { office, phone, template, getTemplate } = await openTemplate();
    await office.updateRecord('templates', template.id, { items: [DEPTH] });
    await phone.syncNow();

    await press(/Version 1/);
    expect(screen.getByText('1 added, 2 removed')).toBeVisible();
    await pressInOrder('Restore this version', 'Save version');

    expect(await getTemplate()).toMatchObject({
      version: 3,
      versionNote: 'Restored version 1.',
      items: [FENCE, INLET],
    });
  });

  it('is retired and reactivated without a new version', async () => {
    const { getTemplate } = await openTemplate();

    await pressInOrder('Retire', 'Retire');
    expect(await getTemplate()).toMatchObject({ active: false, version: 1 });
    await press('Reactivate');

    expect(await getTemplate()).toMatchObject({ active: true, version: 1 });
  });

  it('is exported and imported as a file', async () => {
    const { office, phone, template } = await openTemplate();
    await press('Export');
    await pressBack();

    const { fileName, bytes } = phone.sharing.sharedFiles[0];
    phone.documentPicker.nextFile = {
      fileName,
      contentType: 'application/json',
      text: Buffer.from(bytes).toString(),
    };
    await pressInOrder('Import', 'Save');
    await enterText('Name', 'County form');
    await press('Save checklist');

    expect((await office.listRecords('templates'))[1]).toMatchObject({
      name: 'County form',
      version: 1,
      items: template.items,
    });
  });

  it('is added from a starter, which is then no longer offered', async () => {
    const { office } = await openTemplate();
    await pressBack();

    await press('Add Final stabilization');

    expect((await office.listRecords('templates'))[1].name).toBe('Final stabilization');
    expect(screen.queryByLabelText('Add Final stabilization')).toBeNull();
  });
});
