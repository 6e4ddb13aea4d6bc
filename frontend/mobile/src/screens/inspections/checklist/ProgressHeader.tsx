/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every answer.
import { calculateProgress, describeProgress, listQuestions } from '@siltline/domain/checklists';
import type { Progress } from '@siltline/domain/checklists';
import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { usePalette } from '../../../theme/use-palette';
import { useChecklistState } from './checklist-store';
import type { ChecklistStore } from './checklist-store';
import { ProgressBar } from './ProgressBar';

/** With more sections than this, a segment for each would be too narrow to read. */
const MAX_SEGMENT_COUNT = 12;

const Segment = memo(function Segment(progress: Progress): ReactElement {
  return (
    <View style={{ flex: progress.totalCount }}>
      <ProgressBar {...progress} />
    </View>
  );
});

interface ProgressHeaderProps {
  store: ChecklistStore;
  badge?: ReactNode;
}

export function ProgressHeader({ store, badge }: ProgressHeaderProps): ReactElement {
  const groups = useChecklistState(store, (state) => state.groups);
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
          <Segment key={index} {...segment} />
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
