import { text } from 'node:stream/consumers';
import yauzl from 'yauzl';

/** read-excel-file recognizes only `date1904="1"`. With `"true"`, its dates are four years early. */
export async function hasUnsupportedDateSystem(filePath) {
  const archive = await yauzl.openPromise(filePath);
  for await (const entry of archive.eachEntry()) {
    if (entry.fileName === 'xl/workbook.xml')
      return (await text(await archive.openReadStreamPromise(entry))).includes('date1904="true"');
  }
  return false;
}
