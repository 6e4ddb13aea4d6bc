import { MARCH, createAgency, pickCells } from './fixtures';

let agency;

beforeAll(async () => {
  agency = await createAgency();
});

describe('work-items', () => {
  beforeAll(async () => {
    await agency.createWorkItem('2025-01-10', {
      description: 'Closed earlier',
      closedDate: '2025-02-28',
    });
    await agency.createWorkItem('2025-02-01', { description: 'Backlog' });
    await agency.createWorkItem('2025-02-20', { description: 'Slow', closedDate: '2025-03-01' });
    await agency.createWorkItem('2025-03-10', { description: 'Quick', closedDate: '2025-03-12' });
    await agency.createWorkItem('2025-03-31', {
      description: 'Closed later',
      closedDate: '2025-04-02',
    });
    await agency.createWorkItem('2025-04-01', { description: 'Raised later' });
  });

  it('lists what was raised or closed in the range', async () => {
    const report = await agency.getReport('work-items', MARCH);

    expect(pickCells(report, 'description', 'ageDays', 'daysToClose')).toEqual([
      ['Closed later', 0, null],
      ['Quick', null, 2],
      ['Slow', null, 9],
    ]);
    expect(report.totals).toMatchObject({
      openedCount: 2,
      closedCount: 2,
      averageDaysToClose: 5.5,
    });
  });

  it("includes the earlier backlog in what was overdue at the range's end", async () => {
    const report = await agency.getReport('work-items', { ...MARCH, subset: 'overdueCount' });

    expect(pickCells(report, 'description', 'ageDays')).toEqual([['Backlog', 58]]);
    expect(report.totals).toMatchObject({ openCount: 2, overdueCount: 1 });
  });
});

describe('plan-reviews', () => {
  it('counts receipts and decisions each by their own date', async () => {
    const submittals = [
      { receivedDate: '2025-02-20', decision: 'revisions_required', decisionDate: '2025-03-02' },
      { receivedDate: '2025-03-10', decision: 'approved', decisionDate: '2025-03-31' },
      { receivedDate: '2025-03-25', decision: 'denied', decisionDate: '2025-04-01' },
    ];
    for (const [revision, submittal] of submittals.entries()) {
      await agency.admin.createRecord('submittals', {
        projectId: agency.project.id,
        revision,
        ...submittal,
      });
    }

    const { totals } = await agency.getReport('plan-reviews', MARCH);

    expect(totals).toEqual({
      openedCount: 2,
      approvedCount: 1,
      returnedCount: 1,
      deniedCount: 0,
      openCount: 1,
      averageDaysToClose: 15.5,
    });
  });
});

describe('complaints', () => {
  it('counts outcomes, also of complaints without a project', async () => {
    const complaints = [
      { receivedDate: '2025-03-01', status: 'resolved', resolvedDate: '2025-03-04' },
      { receivedDate: '2025-03-05', status: 'unfounded', resolvedDate: '2025-03-06' },
      { receivedDate: '2025-03-31' },
      { receivedDate: '2025-04-01' },
    ];
    for (const complaint of complaints) {
      await agency.admin.createRecord('complaints', {
        description: 'Mud on the road',
        ...complaint,
      });
    }

    const { totals } = await agency.getReport('complaints', MARCH);

    expect(totals).toEqual({
      openedCount: 3,
      resolvedCount: 1,
      unfoundedCount: 1,
      openCount: 1,
      averageDaysToClose: 2,
    });
  });
});
