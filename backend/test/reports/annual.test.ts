import { readPdfPages } from '../pdf-text';
import { YEAR, backdateWrite, createAgency, pickCells } from './fixtures';

const LOCATION = { type: 'Point', coordinates: [-77.9, 38.55] };

describe('annual-summary', () => {
  let agency;

  beforeAll(async () => {
    agency = await createAgency();
    const { admin, project, submitInspection, createWorkItem } = agency;
    const updateProject = (changes, date) =>
      admin.updateRecord('projects', project.id, changes, backdateWrite(date));
    await admin.createRecord('submittals', {
      projectId: project.id,
      revision: 1,
      receivedDate: '2025-01-10',
      decision: 'approved',
      decisionDate: '2025-02-01',
    });
    await admin.createRecord('complaints', { description: 'Mud', receivedDate: '2025-03-09' });
    await updateProject({ status: 'active_construction', disturbedAcres: 3.2 }, '2025-03-01');
    await submitInspection('2025-03-10', { result: 'non_compliant' });
    await createWorkItem('2025-03-10', { closedDate: '2025-03-15' });
    await updateProject({ status: 'post_construction' }, '2025-04-01');
    const { upstream, downstream } = await agency.createSeries({
      installDate: '2025-04-01',
      ownership: 'private',
    });
    await agency.createBmp('Old basin', { landUse: null, ownership: 'public' });
    await agency.createBmp('Old swale', { landUse: null });
    await submitInspection('2025-03-30', { bmpIds: [downstream.id] });
    await submitInspection('2025-09-01', { bmpIds: [upstream.id] });
    await submitInspection('2025-12-31', { bmpIds: [upstream.id] });
    await createWorkItem('2025-12-31');
  });

  it('counts a project from its plan to its maintenance', async () => {
    expect((await agency.getReport('annual-summary')).totals).toEqual({
      plansReceived: 1,
      plansApproved: 1,
      plansReturned: 0,
      plansDenied: 0,
      activeSites: 1,
      disturbedAcres: 3.2,
      siteInspections: 2,
      nonCompliantSiteInspections: 1,
      sitesWithMissedInterval: 1,
      correctionsRequired: 1,
      correctionsCompleted: 1,
      complaintsReceived: 1,
      complaintsResolved: 0,
      complaintsUnfounded: 0,
      bmpsInService: 4,
      publicBmps: 1,
      privateBmps: 2,
      bmpsWithUnknownOwnership: 1,
      bmpsInstalled: 2,
      bmpsInspected: 1,
      postConstructionInspections: 2,
      nonCompliantPostConstructionInspections: 0,
      repairsRequired: 1,
      repairsCompleted: 0,
      creditSedimentLb: 5344,
      creditNLb: 31.68,
      creditPLb: 8.256,
      bmpsWithUnknownCredit: 2,
    });
  });

  it('counts work on an installed BMP of a submitted project as post-construction', async () => {
    const { createBmp, createWorkItem, submitInspection, getReport } = await createAgency();
    const { id: bmpId } = await createBmp('Imported basin');
    await submitInspection('2025-05-01', { bmpIds: [bmpId] });
    await createWorkItem('2025-05-01', { bmpId });

    expect((await getReport('annual-summary')).totals).toMatchObject({
      siteInspections: 0,
      correctionsRequired: 0,
      postConstructionInspections: 1,
      repairsRequired: 1,
    });
  });

  it('renders as a PDF of two pages', async () => {
    const response = await agency.admin.get('/reports/annual-summary', { ...YEAR, format: 'pdf' });

    expect(response.type).toBe('application/pdf');
    expect(response.body.toString('latin1').match(/\/Type \/Page\n/g)).toHaveLength(2);
  });

  it('says in the PDF that its period has not ended', async () => {
    const query = { ...YEAR, endDate: '2099-12-31', format: 'pdf' };

    const response = await agency.admin.get('/reports/annual-summary', query);

    const [firstPage] = await readPdfPages(response.body);
    expect(firstPage).toContain('The period runs until Dec 31, 2099.');
  });
});

describe('missing-data', () => {
  it('lists each incomplete record with what it lacks', async () => {
    const { inspector, createBmp, submitInspection, getReport } = await createAgency();
    const complete = {
      location: LOCATION,
      installDate: '2025-01-01',
      maintenanceIntervalDays: 365,
    };
    await createBmp('Complete', complete);
    await createBmp('No area', { ...complete, drainageAcres: null, location: null });
    await createBmp('No date', { ...complete, installDate: null });
    const { id } = await submitInspection('2025-03-05', { status: 'draft' });
    await inspector.createRecord('photo-records', { parentType: 'inspection', parentId: id });
    await inspector.updateRecord('inspections', id, { status: 'submitted' });

    const report = await getReport('missing-data');

    expect(pickCells(report, 'recordName', 'missing')).toEqual([
      ['No area', 'The drainage area is missing. The location is missing.'],
      ['No date', 'It has no install date and no inspection, so it never comes due.'],
      ['Mill Creek', 'It has no boundary or pin.'],
      ['Inspection of Mar 5, 2025', 'A photo or file has not been uploaded.'],
    ]);
    expect(report.totals).toEqual({ inputCount: 1, dateCount: 1, locationCount: 2, photoCount: 1 });
  });

  it('lists a work item that was closed without a photo', async () => {
    const { createWorkItem, getReport } = await createAgency();
    await createWorkItem('2025-03-01', { description: 'Open' });
    await createWorkItem('2025-03-01', { description: 'Closed', closedDate: '2025-03-02' });

    const report = await getReport('missing-data', { subset: 'photoCount' });

    expect(pickCells(report, 'recordName', 'missing')).toEqual([
      ['Closed', 'It was closed without a photo.'],
    ]);
  });

  it('lists a closed work item once when its photos are not uploaded', async () => {
    const { inspector, createWorkItem, getReport } = await createAgency();
    const parentId = await createWorkItem('2025-03-01', { closedDate: '2025-03-02' });
    await inspector.createRecord('photo-records', { parentType: 'work_item', parentId });
    await inspector.createRecord('photo-records', { parentType: 'work_item', parentId });

    const report = await getReport('missing-data', { subset: 'photoCount' });

    expect(pickCells(report, 'missing')).toEqual(['A photo or file has not been uploaded.']);
  });
});
