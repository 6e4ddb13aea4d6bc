import { describeAnswer } from '@siltline/domain/checklists';
import type { Finding } from '@siltline/domain/checklists';
import { formatDate, getLocalDate } from '@siltline/domain/dates';
import { isWorkItemOpen } from '@siltline/domain/schemas';
import type { ChecklistItem, WorkItem } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Icon } from '../../../components';
import { useOpenRecord } from '../../../navigation/use-open-record';
import { useSettings, useToday } from '../../../sync';
import { usePalette } from '../../../theme/use-palette';

export function PreviousFinding({
  finding,
  item,
}: {
  finding: Finding;
  item: ChecklistItem;
}): ReactElement {
  const palette = usePalette();
  const { timeZone } = useSettings();
  const { question } = finding;
  const hasFailed = question.answer === 'fail';
  const details = [
    question.item.text !== item.text && `Asked as “${question.item.text}”`,
    question.response?.note,
  ].filter(Boolean);
  return (
    <View className="flex-row gap-2">
      <Icon name="time-outline" size={18} color={hasFailed ? palette.danger : undefined} />
      <View className="flex-1">
        <AppText
          variant={hasFailed ? 'label' : 'detail'}
          color={hasFailed ? 'danger' : 'secondary'}
          numberOfLines={3}
        >
          {`Last time, ${formatDate(getLocalDate(finding.date, timeZone))} · ${describeAnswer(question)}`}
        </AppText>
        {details.length > 0 && (
          <AppText variant="detail" color="secondary" numberOfLines={5}>
            {details.join('\n')}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function WorkItemLink({ workItem }: { workItem: WorkItem }): ReactElement {
  const palette = usePalette();
  const openRecord = useOpenRecord();
  const deadline = `${workItem.dueDate < useToday() ? 'was due' : 'due'} ${formatDate(workItem.dueDate)}`;
  return (
    <Pressable
      role="button"
      onPress={() => openRecord('work-items', workItem.id)}
      className="min-h-12 flex-row items-center gap-2 rounded-xl border border-warning-border bg-warning-fill py-2 pl-3 pr-2 active:opacity-60"
    >
      <View className="flex-1">
        <AppText variant="label">
          {isWorkItemOpen(workItem)
            ? `Open work item, ${deadline}`
            : 'Work item done, ready to verify'}
        </AppText>
        <AppText variant="detail" numberOfLines={2}>
          {workItem.description}
        </AppText>
      </View>
      <Icon name="chevron-forward-outline" size={18} color={palette.text} />
    </Pressable>
  );
}
