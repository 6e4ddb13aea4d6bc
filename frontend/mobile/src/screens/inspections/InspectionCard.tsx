import {
  buildVisitGroups,
  calculateProgress,
  describeInspectedBmps,
  describeProgress,
  getInspectionOutcome,
  listQuestions,
} from '@siltline/domain/checklists';
import { formatDate, getLocalDate } from '@siltline/domain/dates';
import type { Inspection, TemplateContent } from '@siltline/domain/schemas';
import { formatEnumValue, joinDetails } from '@siltline/domain/text';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Badge, ListCard, StatusBadge, SyncBadge } from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecord, useSettings } from '../../sync';
import { ProgressBar } from './checklist/ProgressBar';

function DraftProgress({
  draft,
  template,
}: {
  draft: Inspection;
  template: TemplateContent;
}): ReactElement {
  const progress = calculateProgress(listQuestions(buildVisitGroups(template, draft)));
  return (
    <View className="gap-1.5">
      <ProgressBar {...progress} />
      <AppText variant="detail" color="secondary">
        {describeProgress(progress)}
      </AppText>
    </View>
  );
}

interface InspectionCardProps {
  inspection: Inspection;
  showsProject?: boolean;
}

export const InspectionCard = memo(function InspectionCard({
  inspection,
  showsProject,
}: InspectionCardProps): ReactElement {
  const openRecord = useOpenRecord();
  const { timeZone } = useSettings();
  const project = useRecord('projects', inspection.projectId);
  const template = useRecord('template-versions', inspection.templateVersionId);
  const inspector = useRecord('users', inspection.inspectorId);
  const date = formatDate(getLocalDate(inspection.date, timeZone));
  const isDraft = inspection.status === 'draft';
  return (
    <ListCard
      title={
        showsProject && project
          ? project.name
          : joinDetails(date, formatEnumValue(inspection.visitType))
      }
      subtitle={joinDetails(
        showsProject ? date : inspector?.displayName,
        template?.name,
        describeInspectedBmps(inspection, 1),
      )}
      badges={
        <>
          <StatusBadge status={getInspectionOutcome(inspection)} />
          {isDraft && inspection.previousSubmissions.length > 0 && (
            <Badge label="Reopened" tone="active" />
          )}
          <SyncBadge id={inspection.id} />
        </>
      }
      onPress={() => openRecord('inspections', inspection.id)}
    >
      {isDraft && template && !inspection.siteInaccessible && (
        <DraftProgress draft={inspection} template={template} />
      )}
    </ListCard>
  );
});
