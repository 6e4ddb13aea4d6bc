import type { InventoryBmp } from '@siltline/domain/reports';
import type { RecordStore } from '../../database/record-store';
import type { Sql } from '../../database/sql';

/**
 * Reads BMPs that stay in memory, so they share their repeated strings. `query` has one JSON column,
 * `bmp`, and a row for each: the driver would buffer a single large value several times over.
 */
export async function readBmpRows({ client }: RecordStore, query: Sql): Promise<InventoryBmp[]> {
  const strings = new Map<string, string>();
  function internString(text: string): string {
    const internedText = strings.get(text);
    if (internedText === undefined) strings.set(text, text);
    return internedText ?? text;
  }

  return (await client.queryRawRows<{ bmp: InventoryBmp }>(query)).map(({ bmp }) => {
    bmp.projectId = internString(bmp.projectId);
    bmp.projectName = internString(bmp.projectName);
    bmp.bmpTypeId = internString(bmp.bmpTypeId);
    bmp.inspectorId &&= internString(bmp.inspectorId);
    bmp.watershedId &&= internString(bmp.watershedId);
    bmp.landUse &&= internString(bmp.landUse);
    return bmp;
  });
}
