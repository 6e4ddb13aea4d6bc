import { randomUUID } from 'node:crypto';
import { addCalendarDays, getLocalDate } from '@siltline/domain/dates';
import { createOrganization } from '../harness';

const TIME_ZONE = 'America/New_York';

export const YEAR = { startDate: '2025-01-01', endDate: '2025-12-31' };
export const MARCH = { startDate: '2025-03-01', endDate: '2025-03-31' };

export function getDateFromToday(dayCount) {
  return addCalendarDays(getLocalDate(new Date().toISOString(), TIME_ZONE), dayCount);
}

/** The mutation fields of a write that was made around local noon on `date`. */
export function backdateWrite(date) {
  return { clientTimestamp: `${date}T17:00:00.000Z` };
}

export function pickCells(report, ...keys) {
  return report.rows.map((row) => (keys.length === 1 ? row[keys[0]] : keys.map((key) => row[key])));
}

/**
 * An organization with one project and one checklist. On its land use, an acre generates 800, 12 and
 * 1.6 lb/yr. Bioretention removes 85, 40 and 60%, and a pond 60, 20 and 45%.
 */
export async function createAgency() {
  const organization = await createOrganization({ timeZone: TIME_ZONE });
  const { admin, reviewer, inspector } = organization;

  const createProject = (changes = {}, date = '2024-01-01') =>
    admin.createRecord(
      'projects',
      { name: 'Mill Creek', permitNo: randomUUID(), ...changes },
      backdateWrite(date),
    );
  const createBmpType = (name, removalSedimentPct, removalNPct, removalPPct) =>
    admin.createRecord('bmp-types', { name, removalSedimentPct, removalNPct, removalPPct });

  const project = await createProject();
  const bioretention = await createBmpType('Bioretention', 85, 40, 60);
  const pond = await createBmpType('Pond', 60, 20, 45);
  const rate = await admin.createRecord('loading-rates', {
    landUse: 'Residential',
    sedimentLbAcYr: 800,
    nLbAcYr: 12,
    pLbAcYr: 1.6,
  });
  const template = await admin.createRecord('templates', {
    name: 'Site checklist',
    items: [
      { key: 'fence', text: 'Silt fence is intact' },
      { key: 'inlet', text: 'Inlets are protected' },
    ],
  });

  function createBmp(name, changes = {}) {
    return admin.createRecord('bmps', {
      name,
      projectId: project.id,
      bmpTypeId: bioretention.id,
      status: 'installed',
      drainageAcres: 2,
      landUse: 'Residential',
      ...changes,
    });
  }

  /** 2 acres of bioretention that drain into a pond of 10 acres. */
  async function createSeries(changes = {}) {
    const downstream = await createBmp('Pond', {
      bmpTypeId: pond.id,
      drainageAcres: 10,
      ...changes,
    });
    const upstream = await createBmp('Garden', { downstreamBmpId: downstream.id, ...changes });
    return { upstream, downstream };
  }

  function submitInspection(date, { failedKeys = [], client = inspector, ...changes }: any = {}) {
    return client.createRecord('inspections', {
      projectId: project.id,
      templateId: template.id,
      date: date.length === 10 ? `${date}T17:00:00.000Z` : date,
      status: 'submitted',
      responses: template.items.map(({ key }) => ({
        key,
        answer: failedKeys.includes(key) ? 'fail' : 'pass',
      })),
      ...changes,
    });
  }

  async function createWorkItem(raisedDate, { closedDate, ...changes }: any = {}) {
    const values = {
      projectId: project.id,
      description: 'Repair',
      dueDate: raisedDate,
      ...changes,
    };
    const { id } = await inspector.createRecord('work-items', values, backdateWrite(raisedDate));
    if (closedDate) {
      await inspector.updateRecord('work-items', id, { status: 'done' }, backdateWrite(closedDate));
    }
    return id;
  }

  async function getReport(reportType, query = {}) {
    return (await inspector.get(`/reports/${reportType}`, { ...YEAR, ...query }).expect(200)).body;
  }

  async function getCsvLines(reportType, query = {}) {
    const request = inspector.get(`/reports/${reportType}`, { ...YEAR, ...query, format: 'csv' });
    return (await request.expect(200)).text.split('\r\n').slice(0, -1);
  }

  async function fileReport(reportType, parameters = {}, id = randomUUID()) {
    const body = { id, name: 'Filed for 2025', reportType, parameters: { ...YEAR, ...parameters } };
    return (await reviewer.post('/report-snapshots', body).expect(201)).body;
  }

  return {
    ...organization,
    project,
    bioretention,
    pond,
    rate,
    template,
    createProject,
    createBmp,
    createSeries,
    createWorkItem,
    submitInspection,
    getReport,
    getCsvLines,
    fileReport,
  };
}
