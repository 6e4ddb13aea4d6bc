import { calculateProgress, describeProgress, getGroupTitle } from '@siltline/domain/checklists';
import type { QuestionGroup } from '@siltline/domain/checklists';
import type { ReactElement } from 'react';
import { Button, ListCard, ListScreen, ModalSheet } from '../../../components';
import { ProgressBar } from './ProgressBar';
import type { ChecklistScroller } from './use-checklist-scroller';

interface SectionSheetProps {
  groups: QuestionGroup[];
  scroller: ChecklistScroller;
  onClose: () => void;
}

export function SectionSheet({ groups, scroller, onClose }: SectionSheetProps): ReactElement {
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
