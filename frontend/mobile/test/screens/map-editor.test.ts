import {
  API_KINDS,
  createOffice,
  enterText,
  press,
  pressBack,
  pressInOrder,
  screen,
  startPhone,
} from '../support';
import type { ApiKind } from '../support';
import { SITE_PIN, dragVertex, tapMap } from './map-actions';

const SQUARE_POINTS = [
  [100, 100],
  [200, 100],
  [200, 200],
  [100, 200],
];

function readAcres() {
  return parseFloat(screen.getByText(/^[\d.]+ acres$/).props.children);
}

async function openBoundaryEditor(apiKind?: ApiKind) {
  const office = await createOffice(apiKind);
  const project = await office.createProject({ location: SITE_PIN });
  const phone = await startPhone(office, 'inspector');
  await pressInOrder('Oak Ridge', 'Draw boundary');
  return { phone, getProject: () => office.getRecord('projects', project.id) };
}

async function openComplaintForm() {
  const office = await createOffice();
  const { id } = await office.createRecord('complaints', {
    description: 'Mud',
    receivedDate: office.today,
    location: SITE_PIN,
  });
  const phone = await startPhone(office, 'inspector');
  await pressInOrder('Map', 'Complaint: Mud, New', 'Mud');
  return { phone, getComplaint: () => office.getRecord('complaints', id) };
}

it('reopens a half-drawn boundary after a restart', async () => {
  const { phone } = await openBoundaryEditor();
  await tapMap([100, 100], [200, 100]);

  await phone.restartApp();

  expect(screen.getByText('2 vertices')).toBeVisible();
});

describe.each(API_KINDS)('with the %s', (apiKind) => {
  it('acceptance: a boundary of four vertices appears on the Map with its acreage', async () => {
    const { getProject } = await openBoundaryEditor(apiKind);

    // The editor shows 0.001 degrees, or 87.2 m, in 390 pixels. A 67 m square is 1.11 acres.
    await tapMap([50, 100], [350, 100], [350, 400], [50, 400]);
    expect(readAcres()).toBe(1.11);
    await press('Save');
    await pressBack();
    await press('Map');
    await tapMap([150, 235]);

    expect(screen.getByLabelText('Boundary of Oak Ridge')).toBeVisible();
    expect(screen.getByText('Project · 1.11 acres')).toBeVisible();
    expect((await getProject()).boundaryAcres).toBeCloseTo(1.11, 2);
  });
});

describe('a boundary', () => {
  it('follows a dragged vertex, and undoes the drag', async () => {
    await openBoundaryEditor();
    await tapMap(...SQUARE_POINTS);
    expect(readAcres()).toBe(0.12);

    await dragVertex('Vertex 3', 100, 100);
    expect(readAcres()).toBe(0.25);

    await press('Undo');
    expect(readAcres()).toBe(0.12);
  });

  it('is refused while it crosses itself, and stays for correction', async () => {
    const { getProject } = await openBoundaryEditor();
    await tapMap([100, 100], [200, 200], [200, 100], [100, 200]);

    await press('Save');
    expect(screen.getByText('The boundary crosses itself. Move a vertex to fix it.')).toBeVisible();
    expect((await getProject()).boundary).toBeNull();

    await pressInOrder('Vertex 4', 'Remove vertex', 'Save');
    expect((await getProject()).boundary!.coordinates[0]).toHaveLength(4);
  });

  it('of two vertices is refused only on Save', async () => {
    await openBoundaryEditor();
    await tapMap([100, 100], [200, 100]);
    expect(screen.queryByText(/at least 3/)).toBeNull();

    await press('Save');

    expect(screen.getByText('A boundary needs at least 3 different vertices.')).toBeVisible();
  });

  it('that is drawn offline reaches the server later', async () => {
    const { phone, getProject } = await openBoundaryEditor();
    await phone.setOnline(false);
    await tapMap(...SQUARE_POINTS);
    await press('Save');
    expect(readAcres()).toBe(0.12);

    await phone.setOnline(true);

    expect((await getProject()).boundaryAcres).toBeCloseTo(0.12, 2);
  });

  it('is not discarded without a question', async () => {
    await openBoundaryEditor();
    await tapMap(...SQUARE_POINTS);

    await pressBack();
    await press('Keep editing');

    expect(readAcres()).toBe(0.12);
  });
});

describe('a pin', () => {
  it("stays where it is when its record's text is edited elsewhere", async () => {
    const { getComplaint } = await openComplaintForm();

    await enterText('Description', 'Mud on the road');
    await pressInOrder('Edit on map', 'Done', 'Save');

    expect(await getComplaint()).toMatchObject({
      description: 'Mud on the road',
      location: SITE_PIN,
    });
  });

  it('takes the GPS position on request, and shows its accuracy', async () => {
    const { getComplaint } = await openComplaintForm();

    await pressInOrder('Edit on map', 'Use my location');
    expect(screen.getByText('From GPS, accurate to 20 ft.')).toBeVisible();
    await pressInOrder('Done', 'Save');

    expect((await getComplaint()).location!.coordinates).toEqual([-77.9, 38.55]);
  });

  it('stays where it is when there is no GPS fix', async () => {
    const { phone } = await openComplaintForm();
    phone.location.position = null;

    await pressInOrder('Edit on map', 'Use my location');

    expect(screen.getByText(/^Your location could not be found/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('is placed by hand when location is denied', async () => {
    const { phone, getComplaint } = await openComplaintForm();
    phone.location.permission = 'denied';

    await press('Edit on map');
    expect(screen.getByRole('button', { name: 'Use my location' })).toBeDisabled();
    expect(screen.getByText(/^Location access is off/)).toBeVisible();
    await tapMap([390, 280]);
    await pressInOrder('Done', 'Save');

    expect((await getComplaint()).location!.coordinates).toEqual([-77.9095, 38.56]);
  });

  it('is not discarded without a question', async () => {
    await openComplaintForm();
    await press('Edit on map');
    await dragVertex('Pin', 195, 0);

    await pressInOrder('Close', 'Keep editing');

    expect(screen.getByText('38.56000, -77.90950')).toBeVisible();
  });
});
