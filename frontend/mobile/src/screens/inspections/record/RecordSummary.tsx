import {
  describeCertification,
  describeInspectedBmps,
  getInspectionOutcome,
  listInspectionDetails,
  listRecordWarnings,
} from '@siltline/domain/checklists';
import type { Inspection, PreviousSubmission, TemplateVersion } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  DetailRow,
  Notice,
  PhotoGrid,
  StatusBadge,
  SyncBadge,
} from '../../../components';
import { useOpenRecord } from '../../../navigation/use-open-record';
import { useRecord } from '../../../sync';
import { useRecordContext } from './use-record-context';

interface RecordSummaryProps {
  inspectionId: string;
  content: Inspection | PreviousSubmission;
  template: TemplateVersion;
}

export function RecordSummary({
  inspectionId,
  content,
  template,
}: RecordSummaryProps): ReactElement {
  const openRecord = useOpenRecord();
  const context = useRecordContext();
  const project = useRecord('projects', content.projectId);
  const details = [
    { label: 'BMPs', value: describeInspectedBmps(content) },
    ...listInspectionDetails(content, context),
  ].filter(({ value }) => value !== '');
  return (
    <>
      {listRecordWarnings(content, context).map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Card title={`${template.name}, version ${template.version}`}>
        <View className="flex-row flex-wrap gap-2">
          <StatusBadge status={getInspectionOutcome(content)} />
          <SyncBadge id={inspectionId} showsSynced />
        </View>
        <DetailRow
          label="Project"
          value={project?.name}
          onPress={() => openRecord('projects', content.projectId)}
        />
        {details.map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
        {content.notes !== '' && <AppText>{content.notes}</AppText>}
        <PhotoGrid photoIds={content.overviewPhotoIds} />
        {content.certification && (
          <View className="gap-1 border-t border-border pt-3">
            <AppText variant="label">{describeCertification(content.certification)}</AppText>
            <AppText variant="detail" color="secondary">
              {template.certificationStatement}
            </AppText>
          </View>
        )}
      </Card>
    </>
  );
}
