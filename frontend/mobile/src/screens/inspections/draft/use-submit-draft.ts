import {
  buildVisitGroups,
  findSubmissionErrors,
  listUntrackedFailures,
  suggestResult,
} from '@siltline/domain/checklists';
import type { QuestionGroup } from '@siltline/domain/checklists';
import { DomainError } from '@siltline/domain/errors';
import type { FieldErrors } from '@siltline/domain/errors';
import { certificationSchema } from '@siltline/domain/schemas';
import type { Inspection } from '@siltline/domain/schemas';
import { formatCount, formatEnumValue } from '@siltline/domain/text';
import { useCallback } from 'react';
import { showErrorToast, showToast, useConfirm } from '../../../components';
import { useAccount } from '../../../sync';
import { getCertificationInput } from './CertificationCard';
import type { Draft } from './draft-context';

function describeResult(inspection: Inspection, groups: QuestionGroup[]): string {
  if (inspection.siteInaccessible) return 'The site could not be accessed.';
  const suggestedResult = suggestResult(groups);
  const result = inspection.result ?? suggestedResult;
  const resultText = `Result: ${formatEnumValue(result)}.`;
  return result === suggestedResult
    ? resultText
    : `${resultText} Your answers suggest ${formatEnumValue(suggestedResult)}.`;
}

/** Returns a function that checks the draft, asks for confirmation and submits it. */
export function useSubmitDraft(
  { editor, template, subjectBmpIds }: Draft,
  onInvalid: (errors: FieldErrors) => void,
): () => Promise<void> {
  const account = useAccount();
  const confirm = useConfirm();

  return useCallback(async () => {
    const inspection = await editor.waitForSaves();
    const statement = inspection.siteInaccessible ? '' : template.certificationStatement;
    const certification = statement
      ? (certificationSchema.safeParse(getCertificationInput(account)).data ?? null)
      : null;
    const errors = {
      ...editor.saveErrors.getState(),
      ...findSubmissionErrors(template, { ...inspection, certification }),
    };
    if (Object.keys(errors).length > 0) return onInvalid(errors);

    const groups = buildVisitGroups(template, inspection);
    const workItems = account.repository.findRecords(
      'work-items',
      'projectId',
      inspection.projectId,
    );
    const untrackedCount = listUntrackedFailures(groups, subjectBmpIds, workItems).length;
    const paragraphs = [
      describeResult(inspection, groups),
      untrackedCount > 0 &&
        `${formatCount(untrackedCount, 'failure has', 'failures have')} no open work item, so no repair will be tracked.`,
      statement && `“${statement}”`,
      'Once it is submitted, only an administrator can reopen it.',
    ];
    const isConfirmed = await confirm({
      title: 'Submit this inspection?',
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: statement ? 'Certify and submit' : 'Submit inspection',
    });
    if (!isConfirmed) return;

    try {
      await account.updateRecord('inspections', inspection.id, {
        status: 'submitted',
        certification,
      });
      showToast('Inspection submitted');
    } catch (error) {
      if (error instanceof DomainError && error.body.fieldErrors) onInvalid(error.body.fieldErrors);
      else showErrorToast(error);
    }
  }, [account, confirm, editor, template, subjectBmpIds, onInvalid]);
}
