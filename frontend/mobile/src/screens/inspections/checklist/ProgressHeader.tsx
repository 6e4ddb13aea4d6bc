/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every answer.
import { calculateProgress, describeProgress, listQuestions } from '@siltline/domain/checklists';
import type { QuestionGroup } from '@siltline/domain/checklists';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { usePalette } from '../../../theme/use-palette';
import { ProgressBar } from './ProgressBar';

/** With more sections than this, a segment for each would be too narrow to read. */
const MAX_SEGMENT_COUNT = 12;

interface ProgressHeaderProps {
  groups: QuestionGroup[];
  badge?: ReactNode;
}

export function ProgressHeader({ groups, badge }: ProgressHeaderProps): ReactElement {
  const palette = usePalette();
  const progress = calculateProgress(listQuestions(groups));
  const segments =
    groups.length > MAX_SEGMENT_COUNT
      ? [progress]
      : groups.map(({ questions }) => calculateProgress(questions));
  return (
    <View style={[styles.header, { backgroundColor: palette.card, borderColor: palette.border }]}>
      <View style={styles.summary}>
        <AppText variant="label" className="flex-1">
          {groups.length > 0 ? describeProgress(progress) : 'No items to answer'}
        </AppText>
        {badge}
      </View>
      <View style={styles.segments}>
        {segments.map((segment, index) => (
          <View key={index} style={{ flex: segment.totalCount }}>
            <ProgressBar {...segment} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, borderBottomWidth: 1, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  segments: { flexDirection: 'row', gap: 4 },
});
