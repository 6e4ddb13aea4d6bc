import type { Template } from '@siltline/domain/schemas';
import {
  NO_CHANGES_MESSAGE,
  compareTemplates,
  describeSize,
  listOutlineErrors,
  summarizeChanges,
} from '@siltline/domain/templates';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import {
  Button,
  LazyBoundary,
  Notice,
  PageHeader,
  RecordPage,
  createLazyComponent,
  getRecordPath,
  useToast,
} from '../../../components';
import { BmpTypesProvider, useBmpTypes } from '../BmpTypesProvider';
import { PreviewLayout } from '../preview/PreviewLayout';
import { DetailsCard } from './DetailsCard';
import { EditorContext } from './editor-context';
import type { Editor, EditorActions } from './editor-context';
import { ErrorsDialog } from './ErrorsDialog';
import { Outline } from './Outline';
import { useTemplateDraft } from './use-template-draft';

const EditorFormDialog = createLazyComponent(
  () => import('../forms/EditorFormDialog'),
  'EditorFormDialog',
);
const SaveDialog = createLazyComponent(() => import('./SaveDialog'), 'SaveDialog');

function TemplateEditor({ template }: { template: Template | null }): ReactElement {
  const navigate = useNavigate();
  const showToast = useToast();
  const { draft, form, undoStack, dispatch, releaseDraft } = useTemplateDraft(template);
  const [isSaving, setIsSaving] = useState(false);
  const { base, content } = draft;
  const bmpTypes = useBmpTypes();
  const changes = useMemo(
    () => compareTemplates(base, content, bmpTypes),
    [base, content, bmpTypes],
  );
  const actions = useMemo<EditorActions>(
    () => ({
      updateContent: (applyEdit) => dispatch({ type: 'update', applyEdit }),
      openForm: (newForm) => dispatch({ type: 'openForm', form: newForm }),
    }),
    [dispatch],
  );
  const editor = useMemo<Editor>(
    () => ({ ...actions, content, errors: listOutlineErrors(content) }),
    [actions, content],
  );

  function requestSave(): void {
    if (template && changes.length === 0) showToast(NO_CHANGES_MESSAGE, 'info');
    else setIsSaving(true);
  }

  function closeEditor(templateId: string): void {
    releaseDraft();
    void navigate(getRecordPath('templates', templateId), { replace: true });
  }

  return (
    <EditorContext value={editor}>
      <PageHeader
        title={template ? 'Edit checklist' : 'New checklist'}
        backLink={
          template
            ? { label: template.name, path: getRecordPath('templates', template.id) }
            : { label: 'Checklists', path: '/templates' }
        }
      />
      <PreviewLayout title="Preview" content={content}>
        {draft.warnings.map((warning) => (
          <Notice key={warning} tone="warning">
            {warning}
          </Notice>
        ))}
        <DetailsCard />
        <Outline />
        <div className="sticky bottom-0 rounded-t-2xl bg-page pb-3">
          <div className="flex items-center gap-2 rounded-2xl border bg-card py-3 pl-card pr-3 shadow-soft">
            <div role="status" className="min-w-0 flex-1">
              <p className="font-semibold">{describeSize(content)}</p>
              <p className="text-caption text-secondary">
                {template ? summarizeChanges(changes) : 'Not saved yet'}
              </p>
            </div>
            <Button
              icon={IoArrowUndoOutline}
              disabled={undoStack.length === 0}
              onClick={() => dispatch({ type: 'undo' })}
            >
              Undo
            </Button>
            <Button variant="primary" onClick={requestSave}>
              Save
            </Button>
          </div>
        </div>
      </PreviewLayout>
      {form && (
        <LazyBoundary>
          <EditorFormDialog
            editorForm={form}
            templateId={template?.id}
            onClose={() => dispatch({ type: 'closeForm' })}
          />
        </LazyBoundary>
      )}
      {isSaving &&
        (editor.errors.length > 0 ? (
          <ErrorsDialog onClose={() => setIsSaving(false)} />
        ) : (
          <LazyBoundary>
            <SaveDialog
              template={template}
              draft={draft}
              onSaved={closeEditor}
              onClose={() => setIsSaving(false)}
            />
          </LazyBoundary>
        ))}
    </EditorContext>
  );
}

export function NewTemplatePage(): ReactElement {
  return (
    <BmpTypesProvider>
      <TemplateEditor template={null} />
    </BmpTypesProvider>
  );
}

export function EditTemplatePage(): ReactElement {
  return (
    <BmpTypesProvider>
      <RecordPage resource="templates">
        {(template) => <TemplateEditor template={template} />}
      </RecordPage>
    </BmpTypesProvider>
  );
}
