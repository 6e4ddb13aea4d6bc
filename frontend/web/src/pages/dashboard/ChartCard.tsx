import { groupDigits } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { IoBarChartOutline, IoListOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { ButtonLink, Card, IconButton } from '../../components';
import { getTargetPath } from '../reports/paths';
import { BarChart } from './BarChart';
import type { ChartDefinition } from './chart-definition';

/** The chart's values and links, for keyboards and screen readers. */
function ChartTable({ chart }: { chart: ChartDefinition }): ReactElement {
  return (
    <table aria-label={chart.title} className="data-table">
      <thead>
        <tr>
          <td className="bg-page" />
          {chart.series.map(({ label }) => (
            <th key={label} scope="col" className="text-right">
              {label}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {chart.bars.map(({ label, values, target }) => (
          <tr key={getTargetPath(target)}>
            <th scope="row" className="text-left">
              <Link to={getTargetPath(target)} className="link">
                {label[0]}
              </Link>{' '}
              <span className="font-normal text-secondary">{label[1]}</span>
            </th>
            {values.map((value, index) => (
              <td key={index} className="whitespace-nowrap text-right tabular-nums">
                {groupDigits(String(value))}
                {chart.unitSuffix}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

interface ChartCardProps {
  chart: ChartDefinition;
  className?: string;
}

export function ChartCard({ chart, className }: ChartCardProps): ReactElement {
  const [showsTable, setShowsTable] = useState(false);
  const { title, description } = chart;
  if (!chart.bars.some((bar) => bar.values.some(Boolean))) {
    return (
      <Card title={title} className={className}>
        <p className="mx-auto max-w-sm py-8 text-center text-secondary">{chart.emptyMessage}</p>
      </Card>
    );
  }
  const actions = (
    <>
      <IconButton
        icon={showsTable ? IoBarChartOutline : IoListOutline}
        label={showsTable ? 'Show as a chart' : 'Show as a table'}
        onClick={() => setShowsTable(!showsTable)}
      />
      <ButtonLink to={getTargetPath(chart.report)} variant="ghost" size="small" className="-mr-2">
        Open report
      </ButtonLink>
    </>
  );
  return (
    <Card title={title} description={description} actions={actions} className={className}>
      {showsTable ? (
        <ChartTable chart={chart} />
      ) : (
        <div className="relative h-72">
          <BarChart chart={chart} />
        </div>
      )}
    </Card>
  );
}
