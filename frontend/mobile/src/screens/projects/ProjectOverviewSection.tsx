import { formatDate } from '@siltline/domain/dates';
import { getSiteIntervalDays } from '@siltline/domain/maintenance';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  DeleteButton,
  DetailRow,
  Screen,
  StatusBadge,
  SyncBadge,
} from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecord, useSettings } from '../../sync';
import { ProjectBoundaryCard } from '../map/ProjectBoundaryCard';
import { CloseProjectButton } from './CloseProjectButton';
import { useCanEditProject } from './ProjectFormScreen';

export function ProjectOverviewSection({ projectId }: { projectId: string }): ReactElement | null {
  const openRecord = useOpenRecord();
  const canEdit = useCanEditProject();
  const settings = useSettings();
  const project = useRecord('projects', projectId);
  const owner = useRecord('contacts', project?.ownerContactId ?? null);
  const inspector = useRecord('users', project?.assignedInspectorId ?? null);
  if (!project) return null;

  const { address, disturbedAcres, approvedDate, lastInspectedDate } = project;
  return (
    <Screen>
      <Card>
        <View className="gap-1">
          <AppText variant="title" selectable>
            {project.name}
          </AppText>
          {address !== '' && (
            <AppText color="secondary" selectable>
              {address}
            </AppText>
          )}
        </View>
        <View className="flex-row flex-wrap gap-2 border-b border-border pb-4">
          <StatusBadge status={project.status} />
          <SyncBadge id={projectId} />
        </View>
        <DetailRow label="Permit number" value={project.permitNo} />
        <DetailRow
          label="Disturbed area"
          value={disturbedAcres === null ? null : formatCount(disturbedAcres, 'acre')}
        />
        <DetailRow label="Approved on" value={approvedDate && formatDate(approvedDate)} />
        <DetailRow
          label="Owner"
          value={owner?.name}
          onPress={() => owner && openRecord('contacts', owner.id)}
        />
      </Card>
      <Card title="Site inspections">
        <DetailRow label="Assigned inspector" value={inspector?.displayName} />
        <DetailRow
          label="Inspect every"
          value={formatCount(getSiteIntervalDays(project, settings), 'day')}
        />
        <DetailRow
          label="Last inspected"
          value={lastInspectedDate ? formatDate(lastInspectedDate) : 'Never'}
        />
      </Card>
      <ProjectBoundaryCard projectId={projectId} />
      {canEdit && project.status !== 'closed' && <CloseProjectButton projectId={projectId} />}
      <DeleteButton resource="projects" id={projectId} />
    </Screen>
  );
}
