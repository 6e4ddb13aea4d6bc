import { formatQuantity } from '@siltline/domain/loads';
import { getSiteIntervalDays } from '@siltline/domain/maintenance';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import {
  Card,
  DateText,
  DetailItem,
  DetailList,
  RecordLink,
  RecordName,
  useSession,
} from '../../../components';
import { ProjectBoundaryCard } from '../../map/ProjectBoundaryCard';
import { useProject } from '../use-project';
import { OpenItemTiles } from './OpenItemTiles';
import { StatusTimeline } from './StatusTimeline';

export function OverviewSection(): ReactElement {
  const project = useProject();
  const { settings } = useSession();
  return (
    <div className="space-y-4">
      <StatusTimeline project={project} />
      <OpenItemTiles projectId={project.id} />
      <div className="grid items-start gap-4 lg:grid-cols-2">
        <Card title="Details">
          <DetailList>
            <DetailItem label="Permit number">{project.permitNo}</DetailItem>
            <DetailItem label="Disturbed area">
              {project.disturbedAcres && `${formatQuantity(project.disturbedAcres)} ac`}
            </DetailItem>
            <DetailItem label="Address">{project.address}</DetailItem>
            <DetailItem label="Owner">
              <RecordLink resource="contacts" id={project.ownerContactId} />
            </DetailItem>
            <DetailItem label="Approved">
              <DateText date={project.approvedDate} />
            </DetailItem>
            <DetailItem label="Assigned inspector">
              <RecordName resource="users" id={project.assignedInspectorId} />
            </DetailItem>
            <DetailItem label="Inspection interval">
              {formatCount(getSiteIntervalDays(project, settings), 'day')}
            </DetailItem>
            <DetailItem label="Last inspected">
              <DateText date={project.lastInspectedDate} />
            </DetailItem>
          </DetailList>
        </Card>
        <ProjectBoundaryCard project={project} />
      </div>
    </div>
  );
}
