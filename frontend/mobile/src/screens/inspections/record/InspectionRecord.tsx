import {
  buildVisitGroups,
  calculateProgress,
  describeGroupProgress,
  findSubmission,
  getGroupTitle,
  listQuestions,
  listSubmissionWorkItems,
} from '@siltline/domain/checklists';
import type { Inspection, TemplateVersion } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  ChipGroup,
  ListScreen,
  MissingRecordState,
  SectionHeader,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/param-list';
import { useCurrentUser, useRecordsBy } from '../../../sync';
import { WorkItemCard } from '../../work-items/WorkItemCard';
import { GroupHeading } from '../checklist/GroupHeading';
import { buildRows } from '../checklist/rows';
import type { ChecklistRow } from '../checklist/rows';
import { AnswerCard } from './AnswerCard';
import { EarlierSubmissions } from './EarlierSubmissions';
import { RecordSummary } from './RecordSummary';
import { SharePdfButton } from './SharePdfButton';

function hasFailure(row: ChecklistRow): boolean {
  const questions = row.type === 'question' ? [row.question] : row.group.questions;
  return questions.some(({ answer }) => answer === 'fail');
}

function renderRow(row: ChecklistRow): ReactElement {
  if (row.type === 'question') return <AnswerCard question={row.question} />;
  const progressText = describeGroupProgress(row.group);
  return <GroupHeading title={getGroupTitle(row.group)} progressText={progressText} />;
}

interface InspectionRecordProps {
  inspection: Inspection;
  template: TemplateVersion;
  submissionNumber?: number;
}

/** A submitted inspection, an earlier submission or a colleague's draft, read-only. */
export function InspectionRecord({
  inspection,
  template,
  submissionNumber,
}: InspectionRecordProps): ReactElement {
  const { id } = inspection;
  const navigation = useAppNavigation();
  const { role } = useCurrentUser();
  const inspectionWorkItems = useRecordsBy('work-items', 'inspectionId', id);
  const [showsOnlyFailures, setShowsOnlyFailures] = useState(false);
  const content = findSubmission(inspection, submissionNumber);
  if (!content) return <MissingRecordState label="submission" />;

  const isCurrent = content === inspection;
  const workItems = listSubmissionWorkItems(content, inspectionWorkItems);
  const groups = buildVisitGroups(template, content);
  const { totalCount, failedCount } = calculateProgress(listQuestions(groups));
  const filterOptions = [
    { value: false, label: `All items ${totalCount}` },
    { value: true, label: `Failed ${failedCount}` },
  ];
  const isFiltered = showsOnlyFailures && failedCount > 0;

  return (
    <ListScreen
      header={
        <>
          <RecordSummary inspectionId={id} content={content} template={template} />
          {isCurrent && <EarlierSubmissions inspection={inspection} />}
          {workItems.length > 0 && <SectionHeader title="Work items" />}
          {workItems.map((workItem) => (
            <WorkItemCard key={workItem.id} workItem={workItem} />
          ))}
          {failedCount > 0 && (
            <ChipGroup
              options={filterOptions}
              value={showsOnlyFailures}
              onChange={setShowsOnlyFailures}
            />
          )}
        </>
      }
      items={buildRows(groups).filter(
        (row) => row.type !== 'group_end' && (!isFiltered || hasFailure(row)),
      )}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      empty={{ icon: 'lock-closed-outline', title: 'No items were inspected' }}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {role === 'admin' && isCurrent && inspection.status === 'submitted' && (
            <Button
              variant="secondary"
              icon="lock-open-outline"
              label="Reopen"
              onPress={() => navigation.navigate('InspectionReopen', { id })}
            />
          )}
          <View className="grow">
            <SharePdfButton
              inspectionId={id}
              content={content}
              submissionNumber={submissionNumber}
            />
          </View>
        </View>
      }
    />
  );
}
