import {
  NO_QUESTIONS_MESSAGE,
  buildQuestionGroups,
  hasBmpSection,
  inspectionStartSchema,
  listStartableVersions,
  suggestTemplateId,
} from '@siltline/domain/checklists';
import { createValidationError } from '@siltline/domain/errors';
import { VISIT_TYPES } from '@siltline/domain/schemas';
import { createEnumOptions } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  Card,
  EmptyState,
  FormScreen,
  RecordField,
  useCanWrite,
  useSchemaForm,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/param-list';
import { useAccount, useRecords, useRecordsBy } from '../../../sync';
import { ChipField } from '../ChipInput';
import { BmpsField } from './BmpsField';
import { ChecklistField } from './ChecklistField';
import { DraftNotices } from './DraftNotices';

export function InspectionStartScreen({
  route,
  navigation,
}: ScreenProps<'InspectionStart'>): ReactElement {
  const account = useAccount();
  const canAddChecklists = useCanWrite('templates', 'create');
  const versions = listStartableVersions(useRecords('templates'), useRecords('template-versions'));
  const form = useSchemaForm(inspectionStartSchema, {
    projectId: route.params?.projectId ?? null,
    bmpIds: route.params?.bmpIds ?? [],
    templateId: null,
    visitType: 'routine',
  });
  const [projectId, templateId, bmpIds] = useWatch({
    control: form.control,
    name: ['projectId', 'templateId', 'bmpIds'],
  });
  const projectInspections = useRecordsBy('inspections', 'projectId', projectId);
  const suggestedId =
    projectId && suggestTemplateId(versions, projectInspections, bmpIds.length > 0);
  const version = versions.find((candidate) => candidate.templateId === templateId);

  async function startInspection(values: z.output<typeof inspectionStartSchema>): Promise<void> {
    if (!version)
      throw createValidationError({ templateId: 'This checklist was retired. Choose another.' });
    const inspectedBmps = values.bmpIds.flatMap(
      (id) => account.repository.getRecord('bmps', id) ?? [],
    );
    if (buildQuestionGroups(version, { responses: [], inspectedBmps }).length === 0) {
      throw createValidationError({ bmpIds: NO_QUESTIONS_MESSAGE });
    }
    // Without the number, the server would take the version that is latest when the draft syncs.
    const { id } = await account.createRecord('inspections', {
      ...values,
      templateVersion: version.version,
    });
    navigation.replace('InspectionForm', { id });
  }

  if (versions.length === 0) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title="No checklists yet"
        message="An inspection needs a checklist that an administrator has added and this phone has synced."
        action={
          canAddChecklists
            ? { label: 'Add checklists', onPress: () => navigation.navigate('Templates') }
            : { label: 'Sync now', onPress: account.syncNow }
        }
      />
    );
  }

  return (
    <FormScreen form={form} submitLabel="Start" onSubmit={startInspection}>
      <DraftNotices projectId={projectId} />
      <Card>
        <RecordField name="projectId" label="Project" resource="projects" />
        <BmpsField projectId={projectId} isOptional={!version || !hasBmpSection(version)} />
        <ChipField
          name="visitType"
          label="Kind of visit"
          options={createEnumOptions(VISIT_TYPES)}
        />
        <ChecklistField versions={versions} suggestedId={suggestedId} />
      </Card>
    </FormScreen>
  );
}
