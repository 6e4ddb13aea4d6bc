import {
  API_KINDS,
  chooseDate,
  chooseOption,
  createOffice,
  createOrganization,
  createPhone,
  enterText,
  enterTexts,
  press,
  pressBack,
  pressInOrder,
  screen,
  startPhone,
} from '../support';

describe.each(API_KINDS)('with the %s', (apiKind) => {
  it('acceptance: the first user is an administrator and sees no projects', async () => {
    const organization = await createOrganization(apiKind);
    await createPhone(organization).launchApp();

    await press('I have an invitation code');
    await enterTexts({
      Email: `${organization.invitationCode}@example.com`,
      'New password': 'a long password',
      'Invitation code': organization.invitationCode,
      'Your name': 'Dana Whitlock',
    });
    await press('Sign in');

    expect(screen.getByText('No projects yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create project' })).toBeVisible();
    await press('More');
    expect(screen.getByText('Dana Whitlock')).toBeVisible();
    expect(screen.getByText('Administrator · Test County')).toBeVisible();
  });

  it('acceptance: a created project is listed, and its permit cannot be reused', async () => {
    const office = await createOffice(apiKind);
    await startPhone(office, 'reviewer');

    await press('Create project');
    await enterTexts({
      'Project name': 'Oak Ridge',
      'Permit number': 'SW-24-001',
      'Disturbed area': '3.2',
    });
    await press('Save');
    expect(screen.getByText('3.2 acres')).toBeVisible();
    await pressBack();
    expect(screen.getByRole('button', { name: 'SW-24-001' })).toBeVisible();

    await press('Add project');
    await enterTexts({ 'Project name': 'Elm Court', 'Permit number': 'SW-24-001' });
    await press('Save');

    expect(
      screen.getByText('This permit number is already used by the project "Oak Ridge".'),
    ).toBeVisible();
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Elm Court');
    expect(await office.listRecords('projects')).toMatchObject([
      { name: 'Oak Ridge', permitNo: 'SW-24-001', disturbedAcres: 3.2 },
    ]);
  });

  it('acceptance: a project closes only after its held bond is released', async () => {
    const office = await createOffice(apiKind);
    const project = await office.createProject({ status: 'post_construction' });
    await office.createRecord('bonds', {
      projectId: project.id,
      type: 'Performance',
      amount: '5000',
      postedDate: '2024-03-01',
    });
    await startPhone(office, 'reviewer');

    await pressInOrder('Oak Ridge', 'Close project', 'Close it');
    expect(screen.getByText('Release 1 held bond before closing this project.')).toBeOnTheScreen();
    expect((await office.getRecord('projects', project.id)).status).toBe('post_construction');

    await press('Performance, $5,000.00');
    await chooseOption('Status', 'Released');
    await pressInOrder('Save', 'Close project', 'Close it');

    expect(screen.getByText('Closed')).toBeVisible();
    expect((await office.getRecord('projects', project.id)).status).toBe('closed');
    await press('Activity');
    expect(
      screen.getByText(/^Rey Reviewer changed .* from Post-construction to Closed\.$/),
    ).toBeVisible();
  });

  it('acceptance: deleting a contact linked to two projects lists both', async () => {
    const office = await createOffice(apiKind);
    const project = await office.createProject({ name: 'Oak Ridge' });
    const contact = await office.createRecord('contacts', {
      name: 'Maria Soto',
      projectIds: [project.id],
    });
    await office.createProject({ name: 'Elm Court', ownerContactId: contact.id });
    await startPhone(office, 'inspector');

    await pressInOrder('Contacts', 'Maria Soto', 'Delete contact', 'Delete');

    const dialog = screen.getByTestId('dialog');
    expect(dialog).toHaveTextContent(/This contact cannot be deleted/);
    expect(dialog).toHaveTextContent(/Oak Ridge.*Elm Court/);
    expect(await office.listRecords('contacts')).toHaveLength(1);
  });

  it('a date keeps its day west of Greenwich', async () => {
    const office = await createOffice(apiKind);
    const project = await office.createProject({ approvedDate: '2024-03-01' });
    await startPhone(office);
    await pressInOrder('Oak Ridge', 'Edit', 'Approved on');

    const shownDate = new Date(screen.getByTestId('Approved on picker').props.date);
    expect(shownDate.toString()).toMatch(/^Fri Mar 01 2024 12:00:00 GMT-0800/);
    await chooseDate('Approved on', '2025-01-01');
    await press('Save');

    expect(screen.getByText('Jan 1, 2025')).toBeVisible();
    expect((await office.getRecord('projects', project.id)).approvedDate).toBe('2025-01-01');
  });

  it('a number field keeps its decimal point while it is being typed', async () => {
    const office = await createOffice(apiKind);
    const project = await office.createProject();
    await startPhone(office);
    await pressInOrder('Oak Ridge', 'Edit');

    for (const character of '3.05') {
      await enterText(
        'Disturbed area',
        screen.getByLabelText('Disturbed area').props.value + character,
      );
    }
    await press('Save');

    expect((await office.getRecord('projects', project.id)).disturbedAcres).toBe(3.05);
  });

  it('sends a complaint and its photo that were logged offline', async () => {
    const office = await createOffice(apiKind);
    const phone = await startPhone(office, 'inspector');
    await phone.setOnline(false);

    await pressInOrder('More', 'Complaints', 'Add complaint');
    await enterText('Description', 'Mud on Mill Road');
    await pressInOrder('Take photo', 'Save');
    expect(screen.getByText('Pending sync')).toBeVisible();
    await phone.restartApp();
    await phone.setOnline(true);

    const [complaint] = await office.listRecords('complaints');
    const [photo] = await office.listRecords('photo-records');
    expect(complaint).toMatchObject({ description: 'Mud on Mill Road', projectId: null });
    expect(photo).toMatchObject({ parentId: complaint.id, lat: 38.55, lng: -77.9 });
    expect([...(await office.api.downloadPhoto(photo.url!)).bytes]).toEqual([
      ...phone.camera.photoBytes,
    ]);
  });
});
