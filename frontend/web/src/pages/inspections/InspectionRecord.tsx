import {
  buildVisitGroups,
  describeCertification,
  listInspectionDetails,
  listRecordWarnings,
} from '@siltline/domain/checklists';
import type { RecordContext } from '@siltline/domain/checklists';
import type { Inspection, PreviousSubmission, TemplateVersion } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  Card,
  DetailItem,
  DetailList,
  Notice,
  RecordLink,
  getRecordName,
  getRecordPath,
} from '../../components';
import { AnswersCard } from './AnswersCard';
import { EarlierSubmissionsCard } from './EarlierSubmissionsCard';
import { InspectionPhotos } from './InspectionPhotos';
import type { PhotosQuery } from './InspectionPhotos';
import { WorkItemsCard } from './WorkItemsCard';

interface InspectionRecordProps {
  inspection: Inspection;
  /** `inspection` itself, or one of its earlier submissions. */
  content: Inspection | PreviousSubmission;
  template: TemplateVersion;
  context: RecordContext;
  photosQuery: PhotosQuery;
}

function VisitCard({
  content,
  template,
  context,
  photosQuery,
}: InspectionRecordProps): ReactElement {
  return (
    <Card title={getRecordName('template-versions', template)}>
      <DetailList>
        <DetailItem label="Project">
          <RecordLink resource="projects" id={content.projectId} />
        </DetailItem>
        {listInspectionDetails(content, context).map(({ label, value }) => (
          <DetailItem key={label} label={label}>
            {value}
          </DetailItem>
        ))}
        {content.inspectedBmps.length > 0 && (
          <DetailItem label="BMPs" isFullWidth>
            <span className="flex flex-wrap gap-x-4">
              {content.inspectedBmps.map(({ id, name }) => (
                <RecordLink key={id} resource="bmps" id={id} name={name} />
              ))}
            </span>
          </DetailItem>
        )}
        {content.notes && (
          <DetailItem label="Notes" isFullWidth>
            {content.notes}
          </DetailItem>
        )}
      </DetailList>
      <InspectionPhotos query={photosQuery} photoIds={content.overviewPhotoIds} />
    </Card>
  );
}

export function InspectionRecord(props: InspectionRecordProps): ReactElement {
  const { inspection, content, template, context, photosQuery } = props;
  const groups = buildVisitGroups(template, content);
  return (
    <div className="space-y-4">
      {listRecordWarnings(content, context).map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
      {content !== inspection && (
        <Link to={getRecordPath('inspections', inspection.id)} className="link inline-block">
          Open the current inspection
        </Link>
      )}
      <VisitCard {...props} />
      {content === inspection && (
        <EarlierSubmissionsCard inspection={inspection} context={context} />
      )}
      <WorkItemsCard inspectionId={inspection.id} content={content} />
      {groups.length > 0 && <AnswersCard photosQuery={photosQuery} groups={groups} />}
      {content.certification && (
        <Card title="Certification">
          <p className="max-w-3xl whitespace-pre-wrap">{template.certificationStatement}</p>
          <p className="mt-2 font-semibold">{describeCertification(content.certification)}</p>
        </Card>
      )}
    </div>
  );
}
