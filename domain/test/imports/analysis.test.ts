import { analyzeSheets, suggestColumnMappings } from '../../src/imports';
import { createSheet } from './harness';

describe('suggestColumnMappings', () => {
  it("recognizes an agency's headers and leaves the others alone", () => {
    const expectedMappings = {
      externalId: 'ID_Number',
      name: 'COMMONNAME',
      bmpTypeName: 'BMP_type',
      installDate: 'BMP_installation_date',
      importedLastInspectionDate: 'Most_recent_Inspection',
      drainageAcres: 'Total_contributing_drainage_area',
      downstreamBmpId: 'Downstream_BMP_ID_Numbers',
      longitude: 'X',
      latitude: 'Y',
    };
    const headers = [
      'OBJECTID',
      'Impervious_area',
      'Location',
      'Project_Type',
      ...Object.values(expectedMappings),
    ];

    expect(suggestColumnMappings('bmps', headers)).toEqual(expectedMappings);
  });

  it("takes a column named ID for the agency's own ID", () => {
    expect(suggestColumnMappings('bmps', ['ID'])).toEqual({ externalId: 'ID' });
  });
});

describe('analyzeSheets', () => {
  const sheets = [
    createSheet([['Read me first']], 'Notes'),
    createSheet(
      [
        ['Inventory', 'Exported Monday'],
        ['Name', 'BMP\nType', '', 'Zone', 'Zone'],
        ['A', 'Pond'],
        ['B', ' POND'],
        ['C', 'Swale'],
      ],
      'BMPs',
    ),
  ];

  it('finds the sheet and the header below a title', async () => {
    expect(await analyzeSheets(sheets, { resource: 'bmps' })).toMatchObject({
      sheetName: 'BMPs',
      headerRowNumber: 2,
      rowCount: 3,
    });
  });

  it('gives every column a distinct name and lists its different values', async () => {
    const { columns } = await analyzeSheets(sheets, { resource: 'bmps' });

    expect(columns.map(({ header }) => header)).toEqual([
      'Name',
      'BMP Type',
      'Column 3',
      'Zone (column 4)',
      'Zone (column 5)',
    ]);
    expect(columns[1].distinctValues).toEqual(['Pond', 'Swale']);
  });

  it('uses the sheet and header row that the user chose', async () => {
    const analysis = await analyzeSheets(sheets, {
      resource: 'bmps',
      sheetName: 'BMPs',
      headerRowNumber: 1,
    });

    expect(analysis.columns[0].header).toBe('Inventory');
  });
});
