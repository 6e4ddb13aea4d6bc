import {
  applyResponseChanges,
  buildQuestionGroups,
  findQuestionError,
  getResponseField,
  listQuestions,
  suggestResult,
} from '@siltline/domain/checklists';
import type { ResponseChange } from '@siltline/domain/checklists';
import type { ChecklistResponse, InspectedBmp, TemplateContent } from '@siltline/domain/schemas';
import { useCallback, useState, useRef } from 'react';
import type { ReactElement } from 'react';
import { AppText, Badge, Button, Card, StatusBadge, showToast } from '../../../components';
import { Checklist } from './Checklist';
import { ItemCard } from './ItemCard';
import type { ChecklistItemProps } from './ItemCard';
import type { ChecklistScroller } from './use-checklist-scroller';

function showPreviewToast(): void {
  showToast('This is a preview, so nothing is saved.', 'info');
}

function PreviewItem(props: ChecklistItemProps): ReactElement {
  return (
    <ItemCard {...props} onTakePhoto={showPreviewToast}>
      {props.question.answer === 'fail' && (
        <Button
          variant="secondary"
          icon="construct-outline"
          label="Create work item"
          onPress={showPreviewToast}
        />
      )}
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
  const [responses, setResponses] = useState<ChecklistResponse[]>([]);
  const [showsErrors, setShowsErrors] = useState(false);
  const groups = buildQuestionGroups(template, { responses, inspectedBmps });

  const changeResponses = useCallback((changes: ResponseChange[]) => {
    setResponses((current) => applyResponseChanges(current, changes));
  }, []);

  function checkAnswers(): void {
    const incompleteQuestion = listQuestions(groups).find(findQuestionError);
    setShowsErrors(true);
    if (!incompleteQuestion) return showPreviewToast();
    scrollerRef.current?.scrollToQuestion(getResponseField(incompleteQuestion.responseKey));
  }

  return (
    <Checklist
      ref={scrollerRef}
      groups={groups}
      ItemComponent={PreviewItem}
      badge={<Badge label="Preview" tone="info" icon="eye-outline" />}
      footer={
        <>
          <Card title="Suggested result">
            <StatusBadge status={suggestResult(groups)} />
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
