import { MARCH, backdateWrite, createAgency, getDateFromToday, pickCells } from './fixtures';

describe('inspection-frequency', () => {
  let agency;

  async function createSite(name, startDate, inspectionDates, changes = {}) {
    const site = await agency.createProject(
      { name, status: 'active_construction', ...changes },
      startDate,
    );
    for (const date of inspectionDates) await agency.submitInspection(date, { projectId: site.id });
    return site;
  }

  function stabilizeSite({ id }, date) {
    return agency.admin.updateRecord('projects', id, { status: 'stabilized' }, backdateWrite(date));
  }

  beforeAll(async () => {
    agency = await createAgency();
    await createSite('Punctual', '2025-03-01', ['2025-03-15', '2025-03-29'], {
      disturbedAcres: 0.1,
    });
    await createSite('Late', '2025-01-01', ['2025-02-20', '2025-03-20'], { disturbedAcres: 0.2 });
    const lockedSite = await createSite('Locked', '2025-03-20', [], { inspectionIntervalDays: 7 });
    await agency.submitInspection('2025-03-26', {
      projectId: lockedSite.id,
      siteInaccessible: true,
    });
    await stabilizeSite(await createSite('Finished', '2025-02-25', []), '2025-03-05');
    await stabilizeSite(await createSite('Finished earlier', '2025-01-01', []), '2025-02-28');
  });

  it('says which active sites missed their interval, and by how many days', async () => {
    const report = await agency.getReport('inspection-frequency', MARCH);

    expect(pickCells(report, 'projectName', 'status', 'inspectionCount', 'maxDaysLate')).toEqual([
      ['Late', 'missed_interval', 1, 14],
      ['Locked', 'overdue', 0, 4],
      ['Finished', 'on_schedule', 0, 0],
      ['Punctual', 'on_schedule', 2, 0],
    ]);
    expect(report.totals).toMatchObject({ missedSiteCount: 2, disturbedAcres: 0.3 });
  });

  it('lists each missed interval', async () => {
    const report = await agency.getReport('inspection-frequency', {
      ...MARCH,
      groupBy: 'interval',
    });

    expect(pickCells(report, 'projectName', 'dueDate', 'inspectedDate')).toEqual([
      ['Late', '2025-03-06', '2025-03-20'],
      ['Locked', '2025-03-27', null],
    ]);
    expect(report.totals).toEqual({ missedCount: 2, overdueCount: 1 });
  });

  it('agrees with the dashboard on a site last inspected before it was entered', async () => {
    const { admin, createProject, submitInspection } = await createAgency();
    const site = await createProject({ status: 'active_construction' }, getDateFromToday(-1));
    await submitInspection(getDateFromToday(-30), { projectId: site.id });

    expect((await admin.get('/reports/inspection-frequency')).body.totals.overdueCount).toBe(1);
    expect((await admin.get('/dashboard')).body.totals.overdueSiteCount).toBe(1);
  });
});

describe('inspection-workload', () => {
  const range = { startDate: getDateFromToday(0), endDate: getDateFromToday(60) };
  let agency;

  // The site is overdue, so it is due on days 0, 20, 40 and 60. The BMP is due on days 20 and 50.
  beforeAll(async () => {
    agency = await createAgency();
    await agency.createProject({
      name: 'Oak Ridge',
      status: 'active_construction',
      inspectionIntervalDays: 20,
      assignedInspectorId: agency.inspector.user.id,
    });
    await agency.createBmp('Garden', {
      installDate: getDateFromToday(-10),
      maintenanceIntervalDays: 30,
    });
    await agency.createBmp('Planned', { status: 'planned', maintenanceIntervalDays: 30 });
  });

  it('repeats each schedule to the last day of the range', async () => {
    const report = await agency.getReport('inspection-workload', { ...range, groupBy: 'record' });

    expect(pickCells(report, 'name', 'dueDate', 'visitCount')).toEqual([
      ['Oak Ridge', getDateFromToday(0), 4],
      ['Garden', getDateFromToday(20), 2],
    ]);
  });

  it('counts by month and inspector', async () => {
    const { rows, totals } = await agency.getReport('inspection-workload', range);

    const listMonths = (inspectorId) =>
      rows
        .filter((row) => row.inspectorId === inspectorId)
        .flatMap((row) => Array(row.visitCount).fill(row.month));
    const getMonth = (dayCount) => getDateFromToday(dayCount).slice(0, 7);
    expect(listMonths(agency.inspector.user.id)).toEqual([0, 20, 40, 60].map(getMonth));
    expect(listMonths(null)).toEqual([20, 50].map(getMonth));
    expect(totals).toEqual({ visitCount: 6, siteVisitCount: 4, bmpVisitCount: 2 });
  });
});
