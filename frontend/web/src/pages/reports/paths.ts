import type { RecordTarget, ReportTarget } from '@siltline/domain/reports';
import { getRecordPath, omitBlankValues } from '../../components';

export const REPORTS_LINK = { label: 'Reports', path: '/reports' };

export function getTargetPath(target: ReportTarget | RecordTarget): string {
  if ('resource' in target) {
    const path = getRecordPath(target.resource, target.id);
    return target.opensForm ? `${path}?edit=${target.id}` : path;
  }
  const search = new URLSearchParams(Object.entries(omitBlankValues(target.query)));
  const { reportType, snapshotId } = target;
  const path = snapshotId ? getFiledReportPath(snapshotId) : `/reports/${reportType}`;
  return `${path}?${search}`;
}

export function getFiledReportPath(snapshotId: string): string {
  return `/reports/filed/${snapshotId}`;
}
