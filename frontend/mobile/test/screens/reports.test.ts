import {
  API_KINDS,
  chooseDate,
  createOffice,
  enterText,
  press,
  pressBack,
  pressInOrder,
  screen,
  startPhone,
} from '../support';
import type { ApiKind } from '../support';

/** A rain garden that removes 1,360, 9.6 and 1.9 lb/yr, and a planned swale with no land use. */
async function createOfficeWithBmps(apiKind?: ApiKind) {
  const office = await createOffice(apiKind);
  const project = await office.createProject();
  const bmpType = await office.createRecord('bmp-types', {
    name: 'Bioretention',
    removalSedimentPct: 85,
    removalNPct: 40,
    removalPPct: 60,
  });
  await office.createRecord('loading-rates', {
    landUse: 'Residential',
    sedimentLbAcYr: 800,
    nLbAcYr: 12,
    pLbAcYr: 1.6,
  });
  const values = { projectId: project.id, bmpTypeId: bmpType.id, drainageAcres: 2 };
  const garden = await office.createRecord('bmps', {
    ...values,
    name: 'Rain garden',
    status: 'installed',
    landUse: 'Residential',
  });
  await office.createRecord('bmps', { ...values, name: 'Swale' });
  return { office, project, garden };
}

function openReport(title: string) {
  return pressInOrder('More', 'Reports', title);
}

describe.each(API_KINDS)('reports with the %s', (apiKind) => {
  it('acceptance: BMP loads for this year is shared as a CSV with one row per BMP', async () => {
    const { office } = await createOfficeWithBmps(apiKind);
    const phone = await startPhone(office, 'reviewer');
    const year = office.today.slice(0, 4);

    await openReport('BMP loads');
    await pressInOrder('This year', 'Share CSV');

    const [file] = phone.sharing.sharedFiles;
    expect(file).toMatchObject({
      fileName: `bmp-loads-${year}-01-01-to-${year}-12-31.csv`,
      contentType: 'text/csv',
    });
    expect(Buffer.from(file.bytes).toString().split('\r\n')).toEqual([
      expect.stringMatching(
        /^\uFEFFBMP ID,.*,Sediment \(lb\/yr\),Nitrogen \(lb\/yr\),Phosphorus \(lb\/yr\)$/,
      ),
      expect.stringMatching(/,Rain garden,.*,1360\.0,9\.6,1\.9$/),
      expect.stringMatching(/,Swale,.*,,,$/),
      '',
    ]);
  });
});

describe('reports', () => {
  it('opens the BMP behind a headline figure', async () => {
    await startPhone((await createOfficeWithBmps()).office);

    await pressInOrder('More', 'Reports', 'Sediment credit: 1,360.0 lb/yr', 'Rain garden');

    expect(screen.getByText(/2 ac × 800 lb\/ac\/yr × 85%/)).toBeVisible();
  });

  it('lists only the rows behind a count', async () => {
    await startPhone((await createOfficeWithBmps()).office);
    await openReport('BMP loads');

    await press('BMPs planned: 1');

    expect(screen.getByText('Swale')).toBeVisible();
    expect(screen.queryByText('Rain garden')).toBeNull();
  });

  it('shows the last result with its time after a restart without a connection', async () => {
    const phone = await startPhone((await createOfficeWithBmps()).office);
    await openReport('BMP loads');

    await phone.setOnline(false);
    await phone.restartApp();
    await openReport('BMP loads');

    expect(
      screen.getByText(/This is the last result, from \w+ \d+, \d{4}, \d+:\d\d [AP]M/),
    ).toBeVisible();
    expect(screen.getByLabelText('Sediment (lb/yr): 1,360.0')).toBeVisible();
  });

  it('loads a report that was opened offline when the connection returns', async () => {
    const phone = await startPhone((await createOfficeWithBmps()).office);
    await phone.setOnline(false);
    await openReport('BMP loads');
    expect(screen.getByText('No connection')).toBeVisible();

    await phone.setOnline(true);

    expect(screen.getByText('Rain garden')).toBeVisible();
  });

  it('recalculates an open report once a queued change is sent', async () => {
    const phone = await startPhone((await createOfficeWithBmps()).office);
    phone.setFault((requestLine) => (requestLine.startsWith('PATCH') ? 'server_error' : null));
    await pressInOrder('More', 'BMP types', 'Bioretention');
    await enterText('Sediment removal', '50');
    await pressInOrder('Save', 'Save change');
    await pressBack();
    await press('Reports');
    expect(screen.getByText(/without 1 unsent change/)).toBeVisible();

    phone.setFault(() => null);
    await phone.syncNow();

    expect(screen.getByLabelText('Sediment credit: 800.0 lb/yr')).toBeVisible();
  });

  it('refuses a start after the end at its field', async () => {
    await startPhone(await createOffice());
    await openReport('BMP loads');

    await press('Options');
    await chooseDate('From', '2150-01-01');

    expect(screen.getByText('The start date cannot be after the end date.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Show report' })).toBeDisabled();
  });

  it('offers an inspector no filing', async () => {
    await startPhone(await createOffice(), 'inspector');

    await openReport('BMP loads');

    expect(screen.getByText('Nothing to report')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'File' })).toBeNull();
  });

  it('warns before a year that has not ended is filed', async () => {
    const { office } = await createOfficeWithBmps('real server');
    const [settings] = await office.listRecords('settings');
    const reportingYearStartMonth = Number(office.today.slice(5, 7));
    await office.updateRecord('settings', settings.id, { reportingYearStartMonth });
    await startPhone(office, 'reviewer');
    await openReport('Annual summary');

    await press('File');

    expect(screen.getByText(/^The period runs until/)).toBeVisible();
  });

  it("opens a filed annual summary's count as the records that it counted", async () => {
    const { office, garden } = await createOfficeWithBmps('real server');
    await startPhone(office, 'reviewer');
    await openReport('Annual summary');
    await pressInOrder('File', 'File report');
    await office.updateRecord('bmps', garden.id, { name: 'Renamed since' });

    await press('BMPs in service: 1');

    expect(screen.getByText('Rain garden')).toBeVisible();
  });

  describe("a watershed's credit at risk", () => {
    async function openTargetProgress(apiKind?: ApiKind) {
      const { office, garden } = await createOfficeWithBmps(apiKind);
      const { id: watershedId } = await office.createRecord('watersheds', { name: 'North Fork' });
      const overdueValues = { installDate: '2020-01-01', maintenanceIntervalDays: 365 };
      await office.updateRecord('bmps', garden.id, { watershedId, ...overdueValues });
      const phone = await startPhone(office, 'reviewer');
      await openReport('Target progress');
      return { office, garden, phone };
    }

    it('opens a list with that total', async () => {
      await openTargetProgress();

      await press('At risk (lb/yr): 1,360.0');

      expect(screen.getByLabelText('Sediment at risk: 1,360.0 lb/yr')).toBeVisible();
      expect(screen.getByText('Rain garden')).toBeVisible();
    });

    it('opens a list with the filed total after a change', async () => {
      const { office, garden } = await openTargetProgress('real server');
      await pressInOrder('File', 'File report');
      await office.updateRecord('bmps', garden.id, { drainageAcres: 3 });

      await press('At risk (lb/yr): 1,360.0');

      expect(screen.getByLabelText('Sediment at risk: 1,360.0 lb/yr')).toBeVisible();
    });

    it('leaves the filed report readable offline after its list was opened', async () => {
      const { phone } = await openTargetProgress('real server');
      await pressInOrder('File', 'File report', 'At risk (lb/yr): 1,360.0');
      await phone.restartApp();
      await pressInOrder('More', 'Reports');

      await phone.setOnline(false);
      await press(/^Target progress, as of/);

      expect(screen.getByLabelText('Achieved (lb/yr): 1,360.0')).toBeVisible();
    });
  });

  it('files a report and explains a later change', async () => {
    const { office, garden } = await createOfficeWithBmps('real server');
    await startPhone(office, 'reviewer');
    await openReport('Load credits');

    await press('File');
    await enterText('Name', 'Sent to the state');
    await press('File report');
    await office.updateRecord('bmps', garden.id, { drainageAcres: 3 });
    await press('Compare with today');

    expect(screen.getByText('Filed report: Sent to the state')).toBeVisible();
    expect(screen.getByLabelText('Sediment as filed: 1,360.0 lb/yr')).toBeVisible();
    expect(screen.getByLabelText('Sediment now: 2,040.0 lb/yr')).toBeVisible();
  });
});
