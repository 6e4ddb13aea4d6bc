import { formatDate } from '@siltline/domain/dates';
import { POLLUTANTS } from '@siltline/domain/loads';
import { describeUnknownLoads, listHeadlineFigures } from '@siltline/domain/reports';
import type { Dashboard } from '@siltline/domain/reports';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  PageHeader,
  QueryState,
  Tabs,
  useApiQuery,
  useSession,
  useTableParameters,
} from '../../components';
import { FigureTiles } from '../reports/FigureTiles';
import { getTargetPath } from '../reports/paths';
import { SetupChecklist } from '../setup/SetupChecklist';
import { ChartCard } from './ChartCard';
import { buildCreditChart, buildRepairChart, buildTargetChart } from './credit-charts';
import { buildOverdueChart, buildResultChart } from './work-charts';

const UNKNOWN_CREDITS_PATH = getTargetPath({
  reportType: 'load-credits',
  query: { subset: 'unknownCount' },
});

function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { values, setValues } = useTableParameters({ pollutant: POLLUTANTS[0].key });
  const pollutant = POLLUTANTS.find(({ key }) => key === values.pollutant) ?? POLLUTANTS[0];
  return (
    <>
      <FigureTiles figures={listHeadlineFigures(dashboard)} className="lg:grid-cols-4" />
      {describeUnknownLoads(Number(dashboard.totals.unknownCount)).map((note) => (
        <p key={note} className="-mt-1 mb-2 text-caption text-secondary">
          {note}{' '}
          <Link to={UNKNOWN_CREDITS_PATH} className="link">
            See which
          </Link>
        </p>
      ))}
      <Tabs
        label="Pollutant"
        tabs={POLLUTANTS.map(({ key, label }) => ({ label, value: key }))}
        value={pollutant.key}
        onChange={(key) => setValues({ pollutant: key })}
      />
      <div className="grid gap-4 xl:grid-cols-2">
        <ChartCard chart={buildTargetChart(dashboard, pollutant)} />
        <ChartCard chart={buildCreditChart(dashboard, pollutant)} />
        <ChartCard chart={buildRepairChart(dashboard, pollutant)} />
        <ChartCard chart={buildOverdueChart(dashboard)} />
        <ChartCard chart={buildResultChart(dashboard)} className="xl:col-span-2" />
      </div>
    </>
  );
}

export function DashboardPage(): ReactElement {
  const { settings, today } = useSession();
  const dashboard = useApiQuery<Dashboard>('/dashboard');
  return (
    <>
      <PageHeader
        title="Dashboard"
        description={`${settings.organizationName}, as of ${formatDate(today)}`}
      />
      <SetupChecklist />
      <QueryState query={dashboard}>{(data) => <DashboardContent dashboard={data} />}</QueryState>
    </>
  );
}
