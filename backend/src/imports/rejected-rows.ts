import type { ImportPlan, ImportResult } from '@siltline/domain/imports';
import { getFieldLabel } from '@siltline/domain/imports';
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
    table.rows.flatMap(({ rowNumber, cells }) => {
      const reasons = reasonsByRowNumber.get(rowNumber);
      return reasons ? [[rowNumber, reasons.join(' '), ...cells]] : [];
    }),
  );
}
