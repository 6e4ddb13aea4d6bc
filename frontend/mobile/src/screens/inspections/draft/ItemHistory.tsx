import { describeAnswer } from '@siltline/domain/checklists';
import type { Finding } from '@siltline/domain/checklists';
import { formatDate, getLocalDate } from '@siltline/domain/dates';
import { isWorkItemOpen, isWorkItemOverdue } from '@siltline/domain/schemas';
import type { ChecklistItem, WorkItem } from '@siltline/domain/schemas';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Icon } from '../../../components';
import { useOpenRecord } from '../../../navigation/use-open-record';
import { useSettings, useToday } from '../../../sync';
import { usePalette } from '../../../theme/use-palette';

export const PreviousFinding = memo(function PreviousFinding({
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
});

export function WorkItemLink({ workItem }: { workItem: WorkItem }): ReactElement {
  const openRecord = useOpenRecord();
  const isOverdue = isWorkItemOverdue(workItem, useToday());
  const isOpen = isWorkItemOpen(workItem);
  return (
    <Pressable
      role="button"
      onPress={() => openRecord('work-items', workItem.id)}
      className="min-h-12 flex-row items-center gap-3 rounded-xl border border-neutral-border py-2 pl-3 pr-2 active:bg-primary-tint"
    >
      <Icon name="construct-outline" />
      <View className="flex-1">
        <AppText variant="label">{isOpen ? 'Open work item' : 'Work item to verify'}</AppText>
        <AppText variant="detail" numberOfLines={2}>
          {workItem.description}
        </AppText>
        {isOpen && (
          <AppText variant="detail" color={isOverdue ? 'danger' : 'secondary'}>
            {`${isOverdue ? 'Was due' : 'Due'} ${formatDate(workItem.dueDate)}`}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward-outline" size={18} />
    </Pressable>
  );
}
