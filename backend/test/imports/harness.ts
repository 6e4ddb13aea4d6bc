import { strToU8, zipSync } from 'fflate';
import { createOrganization } from '../harness';

export const BMP_OPTIONS = {
  resource: 'bmps',
  columnMappings: { externalId: 'ID', name: 'BMP name', drainageAcres: 'Area' },
  defaultValues: { permitNo: 'SW-1', bmpTypeName: 'Bioretention', landUse: 'Residential' },
  areaUnit: 'acres',
};

export function postFile(
  client,
  content,
  options = {},
  { path = '/imports', fileName = 'bmps.csv' } = {},
) {
  return client
    .post(path)
    .field('options', JSON.stringify({ ...BMP_OPTIONS, ...options }))
    .attach('file', Buffer.from(content), fileName);
}

export async function downloadFile(client, path, query?): Promise<Buffer> {
  return (await client.get(path, query).responseType('blob').expect(200)).body;
}

/** An organization with the records that `BMP_OPTIONS` names. */
export async function createImportOrganization(server?) {
  const organization = await createOrganization({}, server);
  const { createRecord } = organization.admin;
  const project = await createRecord('projects', { name: 'Old inventory', permitNo: 'SW-1' });
  const bmpType = await createRecord('bmp-types', {
    name: 'Bioretention',
    removalSedimentPct: 85,
    removalNPct: 40,
    removalPPct: 60,
    defaultMaintenanceIntervalDays: 365,
  });
  await createRecord('loading-rates', {
    landUse: 'Residential',
    sedimentLbAcYr: 800,
    nLbAcYr: 12,
    pLbAcYr: 1.6,
  });
  const createBmp = (changes) =>
    createRecord('bmps', { projectId: project.id, bmpTypeId: bmpType.id, ...changes });
  return { ...organization, project, bmpType, createBmp };
}

function formatCellXml(cell, reference) {
  if (typeof cell === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return typeof cell === 'object'
    ? `<c r="${reference}" s="1"><v>${cell.dateSerial}</v></c>`
    : `<c r="${reference}"><v>${cell}</v></c>`;
}

function formatSheetXml(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      formatCellXml(cell, `${'ABCDEFGH'[index]}${rowIndex + 1}`),
    );
    return cells.length > 0 ? `<row r="${rowIndex + 1}">${cellElements.join('')}</row>` : '';
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** A cell is text, a number, or `{ dateSerial }` for a number that is formatted as a date. */
export function createWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const joinSheets = (formatElement) => names.map(formatElement).join('');
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${namespace}"><sheets>${joinSheets((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="styles" Type="${namespace}/styles" Target="styles.xml"/>${joinSheets((name) => `<Relationship Id="${name}" Type="${namespace}/worksheet" Target="${name}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name) => [`xl/${name}.xml`, formatSheetXml(rowsBySheetName[name])]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
