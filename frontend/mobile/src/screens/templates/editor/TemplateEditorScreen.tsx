import type { Template } from '@siltline/domain/schemas';
import {
  NO_CHANGES_MESSAGE,
  compareTemplates,
  createDetailsForm,
  createRowForm,
  getFormDraftName,
  listOutlineErrors,
} from '@siltline/domain/templates';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MissingRecordState, TabStrip, showToast, useHeader } from '../../../components';
import { useAppNavigation } from '../../../navigation/param-list';
import type { ScreenProps } from '../../../navigation/param-list';
import { useRecord, useRecords, useRejection } from '../../../sync';
import { EditorFormSheet } from '../forms/EditorFormSheet';
import { TemplatePreview } from '../TemplatePreview';
import { DraftSummary } from './DraftSummary';
import { ErrorsDialog } from './ErrorsDialog';
import { Outline } from './Outline';
import { SaveSheet } from './SaveSheet';
import { useTemplateDraft } from './use-template-draft';

const TABS = ['Items', 'Sections', 'Preview'] as const;

function TemplateEditor({ template }: { template: Template | null }): ReactElement {
  const navigation = useAppNavigation();
  const bmpTypes = useRecords('bmp-types');
  const rejection = useRejection(template?.id);
  const { draft, form, undoStack, dispatch, releaseDraft } = useTemplateDraft(template);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Items');
  const [isSaving, setIsSaving] = useState(false);
  const { base, content } = draft;
  const changes = useMemo(
    () => compareTemplates(base, content, bmpTypes),
    [base, content, bmpTypes],
  );
  const errors = useMemo(() => listOutlineErrors(content), [content]);

  function requestSave(): void {
    // A rejected checklist is sent again even without a change.
    if (template && !rejection && changes.length === 0) showToast(NO_CHANGES_MESSAGE, 'info');
    else setIsSaving(true);
  }

  function closeEditor(id: string): void {
    releaseDraft();
    if (template) navigation.goBack();
    else navigation.replace('TemplateDetail', { id });
  }

  useHeader(
    template ? 'Edit checklist' : 'New checklist',
    undoStack.length > 0 ? { label: 'Undo', onPress: () => dispatch({ type: 'undo' }) } : undefined,
  );
  return (
    <View className="flex-1 bg-page">
      <TabStrip labels={TABS} value={tab} onChange={setTab} />
      {tab === 'Preview' ? (
        <TemplatePreview content={content} />
      ) : (
        <Outline
          key={tab}
          content={content}
          errors={errors}
          rowKind={tab === 'Items' ? 'item' : 'section'}
          header={
            <DraftSummary
              draft={draft}
              changes={template ? changes : []}
              onPress={() => dispatch({ type: 'openForm', form: createDetailsForm(content) })}
            />
          }
          dispatch={dispatch}
          onSave={requestSave}
        />
      )}
      {form && (
        <EditorFormSheet
          editorForm={form}
          content={content}
          draftName={getFormDraftName(template?.id)}
          dispatch={dispatch}
        />
      )}
      {isSaving && errors.length > 0 && (
        <ErrorsDialog
          errors={errors}
          onEdit={(row) => dispatch({ type: 'openForm', form: createRowForm(row) })}
          onClose={() => setIsSaving(false)}
        />
      )}
      {isSaving && errors.length === 0 && (
        <SaveSheet
          template={template}
          draft={draft}
          onSaved={closeEditor}
          onClose={() => setIsSaving(false)}
        />
      )}
    </View>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const { id = null } = route.params;
  const template = useRecord('templates', id);
  if (id && !template) return <MissingRecordState label="checklist" />;
  return <TemplateEditor key={id} template={template} />;
}
