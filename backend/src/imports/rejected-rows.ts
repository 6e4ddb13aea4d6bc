import type { ImportPlan, ImportResult } from '@siltline/domain/imports';
import { getFieldLabel, readCells } from '@siltline/domain/imports';
import { formatCsv } from '../csv/format-csv';

/** Keeps the file's own columns, so that the corrected rows import with the same options. */
export function formatRejectedRows(
  { table, options }: ImportPlan,
  { rowErrors }: ImportResult,
): string {
  const reasonsByRowNumber = new Map<number, string[]>();
  for (const { rowNumber, field, message } of rowErrors) {
    const reason = `${getFieldLabel(options.resource, field)}: ${message}`;
    reasonsByRowNumber.set(rowNumber, [...(reasonsByRowNumber.get(rowNumber) ?? []), reason]);
  }
  return formatCsv(
    ['Original row', 'Reason for rejection', ...table.headers],
    table.rows.flatMap((row) => {
      const reasons = reasonsByRowNumber.get(row.rowNumber);
      return reasons ? [[row.rowNumber, reasons.join(' '), ...readCells(row)]] : [];
    }),
  );
}
