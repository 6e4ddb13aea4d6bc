import {
  applyResponseChanges,
  buildQuestionGroups,
  findQuestionError,
  getResponseField,
  listQuestions,
} from '@siltline/domain/checklists';
import type { ResponseChange } from '@siltline/domain/checklists';
import type { ChecklistResponse, InspectedBmp, TemplateContent } from '@siltline/domain/schemas';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { AppText, Badge, Card, StatusBadge, showToast } from '../../../components';
import { Checklist } from './Checklist';
import { createChecklistStore, useChecklistState } from './checklist-store';
import { CreateWorkItemButton } from './CreateWorkItemButton';
import { ItemCard } from './ItemCard';
import type { ChecklistItemProps } from './ItemCard';
import type { ChecklistScroller } from './use-checklist-scroller';

function showPreviewToast(): void {
  showToast('This is a preview, so nothing is saved.', 'info');
}

function PreviewItem(props: ChecklistItemProps): ReactElement {
  return (
    <ItemCard {...props} onTakePhoto={showPreviewToast}>
      {props.question.answer === 'fail' && <CreateWorkItemButton onPress={showPreviewToast} />}
    </ItemCard>
  );
}

interface ChecklistPreviewProps {
  template: TemplateContent;
  /** The example BMPs that repeated sections are shown for. */
  inspectedBmps: InspectedBmp[];
}

/** The inspector's checklist with answers that are held in memory only. Fills its parent. */
export function ChecklistPreview({ template, inspectedBmps }: ChecklistPreviewProps): ReactElement {
  const scrollerRef = useRef<ChecklistScroller>(null);
  const [responseStore] = useState(() => createStore<ChecklistResponse[]>(() => []));
  const [showsErrors, setShowsErrors] = useState(false);
  const store = useMemo(
    () =>
      createChecklistStore({
        subscribe: responseStore.subscribe,
        getContent: responseStore.getState,
        buildGroups: (responses) => buildQuestionGroups(template, { responses, inspectedBmps }),
      }),
    [responseStore, template, inspectedBmps],
  );
  const suggestedResult = useChecklistState(store, (state) => state.suggestedResult);

  const changeResponses = useCallback(
    (changes: ResponseChange[]) =>
      responseStore.setState((responses) => applyResponseChanges(responses, changes), true),
    [responseStore],
  );

  function checkAnswers(): void {
    const incompleteQuestion = listQuestions(store.getState().groups).find(findQuestionError);
    setShowsErrors(true);
    if (!incompleteQuestion) return showPreviewToast();
    scrollerRef.current?.scrollToQuestion(getResponseField(incompleteQuestion.responseKey));
  }

  return (
    <Checklist
      ref={scrollerRef}
      store={store}
      ItemComponent={PreviewItem}
      badge={<Badge label="Preview" tone="info" icon="eye-outline" />}
      footer={
        <>
          <Card title="Suggested result">
            <StatusBadge status={suggestedResult} />
          </Card>
          {template.certificationStatement !== '' && (
            <Card title="Certification">
              <AppText>{template.certificationStatement}</AppText>
            </Card>
          )}
        </>
      }
      showsErrors={showsErrors}
      onChange={changeResponses}
      onSubmit={checkAnswers}
    />
  );
}
