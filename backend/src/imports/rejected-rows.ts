import { setImmediate } from 'node:timers/promises';
import type { ImportPlan, ImportResult } from '@siltline/domain/imports';
import { getFieldLabel, scanRows } from '@siltline/domain/imports';
import { formatCsv, formatCsvRows } from '../csv/format-csv';

/** Keeps the file's own columns, so that the corrected rows import with the same options. */
export async function formatRejectedRows(
  { table, options }: ImportPlan,
  { rowErrors }: ImportResult,
): Promise<Buffer> {
  const reasonsByRowNumber = new Map<number, string[]>();
  for (const { rowNumber, field, message } of rowErrors) {
    const reason = `${getFieldLabel(options.resource, field)}: ${message}`;
    reasonsByRowNumber.set(rowNumber, [...(reasonsByRowNumber.get(rowNumber) ?? []), reason]);
  }
  const lines = [
    Buffer.from(formatCsv(['Original row', 'Reason for rejection', ...table.headers], [])),
  ];
  await scanRows(table.readRows(), setImmediate, ({ rowNumber, cells }) => {
    const reasons = reasonsByRowNumber.get(rowNumber);
    if (reasons) lines.push(Buffer.from(formatCsvRows([[rowNumber, reasons.join(' '), ...cells]])));
  });
  return Buffer.concat(lines);
}
