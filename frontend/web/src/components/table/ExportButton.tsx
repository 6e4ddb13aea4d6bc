import type { ListQuery } from '@siltline/domain/api';
import type { ResourceName } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { DownloadButton } from '../files/DownloadButton';
import type { ButtonStyleProps } from '../ui/Button';

interface ExportButtonProps extends ButtonStyleProps {
  resource: ResourceName;
  query?: ListQuery;
}

export function ExportButton({ resource, query, ...styleProps }: ExportButtonProps): ReactElement {
  return (
    <DownloadButton
      path={`/exports/${resource}`}
      params={{ ...query, format: 'csv' }}
      fileName={`${resource}.csv`}
      {...styleProps}
    >
      Export CSV
    </DownloadButton>
  );
}
