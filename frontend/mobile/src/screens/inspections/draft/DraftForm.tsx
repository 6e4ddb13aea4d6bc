import { getResponseField } from '@siltline/domain/checklists';
import type { FieldErrors } from '@siltline/domain/errors';
import { wasEverSubmitted } from '@siltline/domain/schemas';
import type { TemplateVersion } from '@siltline/domain/schemas';
import { memo, useCallback, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DeleteButton, Notice, SyncBadge, useDiscardGuard } from '../../../components';
import { useRejection } from '../../../sync';
import { Checklist } from '../checklist/Checklist';
import type { ChecklistScroller } from '../checklist/use-checklist-scroller';
import { EarlierSubmissions } from '../record/EarlierSubmissions';
import type { Visit } from '../use-visit';
import { CertificationCard } from './CertificationCard';
import { DraftContext, useDraftContextValue } from './draft-context';
import { DraftItem } from './DraftItem';
import { ResultCard } from './ResultCard';
import { SubmissionErrorsDialog } from './SubmissionErrorsDialog';
import { useSubmitDraft } from './use-submit-draft';
import { VisitCard } from './VisitCard';

const MemoizedDeleteButton = memo(DeleteButton);

interface DraftFormProps {
  visit: Visit;
  template: TemplateVersion;
  /** The field to scroll to at first. */
  initialField?: string;
}

export function DraftForm({ visit, template, initialField }: DraftFormProps): ReactElement {
  const draft = useDraftContextValue(visit, template);
  const rejection = useRejection(visit.id);
  const scrollerRef = useRef<ChecklistScroller>(null);
  const [isVisitExpanded, setIsVisitExpanded] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [listedErrors, setListedErrors] = useState<FieldErrors | null>(null);
  useDiscardGuard(useStore(draft.editor.saveErrors, (errors) => Object.keys(errors).length > 0));

  const scrollToField = useCallback((field: string) => {
    const scroller = scrollerRef.current;
    if (field.startsWith(getResponseField(''))) return scroller?.scrollToQuestion(field);
    if (['result', 'notes', 'certification'].includes(field)) return scroller?.scrollToEnd();
    setIsVisitExpanded(true);
    scroller?.scrollToTop();
  }, []);

  const showErrors = useCallback(
    (errors: FieldErrors) => {
      setShowsErrors(true);
      setListedErrors(errors);
      scrollToField(Object.keys(errors)[0] ?? '');
    },
    [scrollToField],
  );
  const submitDraft = useSubmitDraft(draft, showErrors);

  const header = (
    <>
      {rejection && (
        <Notice
          tone="error"
          title="The server refused this inspection"
          message={rejection.message}
        />
      )}
      <EarlierSubmissions inspection={visit} />
      <VisitCard {...visit} isExpanded={isVisitExpanded} onExpandedChange={setIsVisitExpanded} />
    </>
  );
  const footer = (
    <>
      <ResultCard
        result={visit.result}
        notes={visit.notes}
        siteInaccessible={visit.siteInaccessible}
      />
      {template.certificationStatement !== '' && !visit.siteInaccessible && (
        <CertificationCard statement={template.certificationStatement} showsErrors={showsErrors} />
      )}
      {!wasEverSubmitted(visit) && <MemoizedDeleteButton resource="inspections" id={visit.id} />}
    </>
  );

  return (
    <DraftContext value={draft}>
      <Checklist
        ref={scrollerRef}
        store={draft.checklistStore}
        ItemComponent={DraftItem}
        badge={<SyncBadge id={visit.id} showsSynced />}
        header={header}
        footer={footer}
        showsErrors={showsErrors}
        onChange={draft.editor.saveResponses}
        onSubmit={submitDraft}
        onLoad={() => initialField && scrollToField(initialField)}
      />
      {listedErrors && (
        <SubmissionErrorsDialog
          errors={listedErrors}
          onSelect={scrollToField}
          onDismiss={() => setListedErrors(null)}
        />
      )}
    </DraftContext>
  );
}
