import {
  createBulkPassChanges,
  createBulkPassUndoChanges,
  getGroupTitle,
} from '@siltline/domain/checklists';
import type { QuestionGroup, ResponseChange } from '@siltline/domain/checklists';
import { formatCount } from '@siltline/domain/text';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText, Button } from '../../../components';

/** Every answer renders this row while it is mounted. */
const MemoizedButton = memo(Button);

interface BulkPassButtonProps {
  group: QuestionGroup;
  /** The changes of the group's last bulk pass. */
  appliedChanges?: ResponseChange[];
  onPass: (changes: ResponseChange[]) => void;
  onUndo: (changes: ResponseChange[]) => void;
}

/** Ends a section. Undo is a small target at the edge, so that a double tap rarely hits it. */
export function BulkPassButton({
  group,
  appliedChanges = [],
  onPass,
  onUndo,
}: BulkPassButtonProps): ReactElement {
  const title = getGroupTitle(group);
  const passChanges = createBulkPassChanges(group);
  const undoChanges = createBulkPassUndoChanges(group, appliedChanges);
  const passRemainingItems = useLatestCallback(() => onPass(passChanges));
  return (
    <>
      {undoChanges.length > 0 && (
        <View className="flex-row items-center pl-1">
          <AppText aria-live="polite" className="flex-1">
            {`${formatCount(undoChanges.length, 'item')} marked Pass`}
          </AppText>
          <Button
            variant="text"
            icon="arrow-undo-outline"
            label="Undo"
            accessibilityLabel={`Undo passing the rest of ${title}`}
            onPress={() => onUndo(undoChanges)}
          />
        </View>
      )}
      {passChanges.length > 0 && (
        <MemoizedButton
          variant="secondary"
          icon="checkmark-done-outline"
          label="Pass the rest of this section"
          accessibilityLabel={`Pass the rest of ${title}`}
          onPress={passRemainingItems}
        />
      )}
    </>
  );
}
