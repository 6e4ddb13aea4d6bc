import { calculateProgress, describeProgress, getGroupTitle } from '@siltline/domain/checklists';
import type { QuestionGroup } from '@siltline/domain/checklists';
import type { ReactElement } from 'react';
import { Button, ListCard, ListScreen, ModalSheet } from '../../../components';
import { useChecklistState } from './checklist-store';
import type { ChecklistStore } from './checklist-store';
import { ProgressBar } from './ProgressBar';
import type { ChecklistScroller } from './use-checklist-scroller';

interface SectionSheetProps {
  store: ChecklistStore;
  scroller: ChecklistScroller;
  onClose: () => void;
}

export function SectionSheet({ store, scroller, onClose }: SectionSheetProps): ReactElement {
  const groups = useChecklistState(store, (state) => state.groups);

  function closeAndScroll(scroll: () => void): void {
    onClose();
    scroll();
  }

  function renderGroup(group: QuestionGroup): ReactElement {
    const progress = calculateProgress(group.questions);
    return (
      <ListCard
        title={getGroupTitle(group)}
        subtitle={describeProgress(progress)}
        onPress={() => closeAndScroll(() => scroller.scrollToGroup(group.groupKey))}
      >
        <ProgressBar {...progress} />
      </ListCard>
    );
  }

  return (
    <ModalSheet title="Sections" onClose={onClose}>
      <ListScreen
        items={groups}
        getKey={(group) => group.groupKey}
        renderItem={renderGroup}
        empty={{ icon: 'list-outline', title: 'No items to answer' }}
        footer={
          <Button
            variant="secondary"
            icon="arrow-up-outline"
            label="Go to top"
            onPress={() => closeAndScroll(scroller.scrollToTop)}
          />
        }
      />
    </ModalSheet>
  );
}
