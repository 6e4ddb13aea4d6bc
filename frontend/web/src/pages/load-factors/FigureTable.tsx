import type { ReactElement } from 'react';

interface FigureTableProps {
  /** The first heads the row labels and names the table. */
  headers: string[];
  rows: { label: string; formula?: string | null; figures: string[] }[];
}

/** A small table with one row for each pollutant. */
export function FigureTable({ headers, rows }: FigureTableProps): ReactElement {
  return (
    <table aria-label={headers[0]} className="w-full text-right tabular-nums">
      <thead className="text-caption text-secondary">
        <tr>
          {headers.map((header) => (
            <th
              key={header}
              scope="col"
              className="whitespace-nowrap pb-2 pl-4 font-semibold first:pl-0 first:text-left"
            >
              {header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(({ label, formula, figures }) => (
          <tr key={label} className="border-t align-top">
            <th scope="row" className="py-2 text-left font-medium">
              {label}
              {formula && (
                <span className="block text-caption font-normal text-secondary">{formula}</span>
              )}
            </th>
            {figures.map((figure, index) => (
              <td key={index} className="whitespace-nowrap py-2 pl-4 font-semibold">
                {figure}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
