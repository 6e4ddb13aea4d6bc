import { formatTimestamp } from '@siltline/domain/dates';
import type { TemplateVersion } from '@siltline/domain/schemas';
import { getAuthorName } from '@siltline/domain/templates';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { AppText, Badge, ListCard } from '../../../components';
import { useRecords, useSettings } from '../../../sync';
import { useInspectionCount } from '../use-template-versions';

interface VersionCardProps {
  version: TemplateVersion;
  isCurrent: boolean;
  onPress?: () => void;
}

export function VersionCard({ version, isCurrent, onPress }: VersionCardProps): ReactElement {
  const { timeZone } = useSettings();
  const users = useRecords('users');
  const inspectionCount = useInspectionCount(version.id);
  return (
    <ListCard
      title={`Version ${version.version}${isCurrent ? ' (current)' : ''}`}
      subtitle={`${getAuthorName(version, users)}\n${formatTimestamp(version.createdAt, timeZone)}`}
      badges={
        inspectionCount !== null && (
          <Badge label={formatCount(inspectionCount, 'inspection')} tone="neutral" />
        )
      }
      onPress={onPress}
    >
      {version.note !== '' && <AppText>{version.note}</AppText>}
    </ListCard>
  );
}
