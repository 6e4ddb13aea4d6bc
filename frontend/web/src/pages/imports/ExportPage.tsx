import { GEOJSON_RESOURCES } from '@siltline/domain/imports';
import type { ResourceName } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoArchiveOutline } from 'react-icons/io5';
import {
  Button,
  Card,
  DownloadButton,
  PageHeader,
  useAction,
  useApiClient,
  useSession,
} from '../../components';

const TABLES: [resource: ResourceName, label: string][] = [
  ['projects', 'Projects'],
  ['bmps', 'BMPs'],
  ['complaints', 'Complaints'],
  ['inspections', 'Inspections'],
  ['work-items', 'Work items'],
  ['submittals', 'Plan submittals'],
  ['fees', 'Fees'],
  ['bonds', 'Bonds'],
  ['contacts', 'Contacts'],
  ['bmp-types', 'BMP types'],
  ['loading-rates', 'Loading rates'],
  ['watersheds', 'Watersheds'],
];

function ArchiveCard(): ReactElement {
  const apiClient = useApiClient();
  // Following a link lets the browser write the archive to disk as it arrives.
  const download = useAction(async () => {
    const { url } = await apiClient.requestJson<{ url: string }>({
      method: 'POST',
      path: '/exports/archive/links',
    });
    Object.assign(document.createElement('a'), { href: url, download: '' }).click();
  }, 'The download has started.');
  return (
    <Card title="Everything" className="self-start">
      <p className="mb-3 text-secondary">
        One ZIP file with all of your agency's records, their change history, filed reports, photos
        and plan files. It holds no passwords.
      </p>
      <Button
        variant="primary"
        icon={IoArchiveOutline}
        isLoading={download.isPending}
        onClick={() => download.mutate()}
      >
        Download archive
      </Button>
    </Card>
  );
}

function ExportButton({
  resource,
  label,
  format,
}: {
  resource: ResourceName;
  label: string;
  format: 'CSV' | 'GeoJSON';
}): ReactElement {
  const extension = format.toLowerCase();
  return (
    <DownloadButton
      size="small"
      path={`/exports/${resource}`}
      params={{ format: extension }}
      fileName={`${resource}.${extension}`}
    >
      <span className="sr-only">{label} as </span>
      {format}
    </DownloadButton>
  );
}

export function ExportPage(): ReactElement {
  const { user } = useSession();
  return (
    <div className="max-w-5xl">
      <PageHeader
        title="Export"
        description="To export part of a table, filter it on its own page and choose Export CSV."
      />
      <div className="grid gap-4 lg:grid-cols-3">
        <Card
          isFlush
          title="Tables and map layers"
          description="CSV opens in Excel. GeoJSON opens in QGIS and ArcGIS."
          className="lg:col-span-2"
        >
          <ul>
            {TABLES.map(([resource, label]) => (
              <li key={resource} className="flex items-center gap-2 border-t px-card py-2">
                <span className="flex-1 font-medium">{label}</span>
                {GEOJSON_RESOURCES.includes(resource) && (
                  <ExportButton resource={resource} label={label} format="GeoJSON" />
                )}
                <ExportButton resource={resource} label={label} format="CSV" />
              </li>
            ))}
          </ul>
        </Card>
        {user.role === 'admin' && <ArchiveCard />}
      </div>
    </div>
  );
}
