import { calculateProgress, describeProgress, listQuestions } from '@siltline/domain/checklists';
import type { QuestionGroup } from '@siltline/domain/checklists';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { ProgressBar } from './ProgressBar';

/** With more sections than this, a segment for each would be too narrow to read. */
const MAX_SEGMENT_COUNT = 12;

interface ProgressHeaderProps {
  groups: QuestionGroup[];
  badge?: ReactNode;
}

export function ProgressHeader({ groups, badge }: ProgressHeaderProps): ReactElement {
  const progress = calculateProgress(listQuestions(groups));
  const segments =
    groups.length > MAX_SEGMENT_COUNT
      ? [progress]
      : groups.map(({ questions }) => calculateProgress(questions));
  return (
    <View className="gap-2 border-b border-border bg-card px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-2">
        <AppText variant="label" className="flex-1">
          {groups.length > 0 ? describeProgress(progress) : 'No items to answer'}
        </AppText>
        {badge}
      </View>
      <View className="flex-row gap-1">
        {segments.map((segment, index) => (
          <View key={index} style={{ flex: segment.totalCount }}>
            <ProgressBar {...segment} />
          </View>
        ))}
      </View>
    </View>
  );
}
