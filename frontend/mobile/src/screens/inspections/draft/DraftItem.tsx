import {
  buildWorkItemValues,
  findUnverifiedWorkItem,
  getResponseField,
} from '@siltline/domain/checklists';
import { getResponseKey, isWorkItemOpen } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { CameraDeniedNotice, PhotoGrid, usePhotoCapture } from '../../../components';
import { useAppNavigation } from '../../../navigation/param-list';
import { useAccount, useAccountState, useRecord, useToday } from '../../../sync';
import { CreateWorkItemButton } from '../checklist/CreateWorkItemButton';
import { ItemCard } from '../checklist/ItemCard';
import type { ChecklistItemProps } from '../checklist/ItemCard';
import { useDraft, useSaveError } from './draft-context';
import { PreviousFinding, WorkItemLink } from './ItemHistory';

/** A checklist item with its history at the site, its photos and its work item. */
export function DraftItem(props: ChecklistItemProps): ReactElement {
  const { question } = props;
  const field = getResponseField(question.responseKey);
  const navigation = useAppNavigation();
  const { repository } = useAccount();
  const today = useToday();
  const { inspectionId, projectId, editor, subjectBmpIds, previousFindings } = useDraft();
  const project = useRecord('projects', projectId);
  const saveError = useSaveError(field);
  const { takePhoto, isBusy, isCameraDenied } = usePhotoCapture({
    parentType: 'inspection',
    parentId: inspectionId,
    captureKey: field,
    onStart: editor.trackCapture,
    onAdd: (photo) => editor.addPhoto(question, photo.id),
  });
  const workItem = useAccountState(() =>
    findUnverifiedWorkItem(
      question,
      subjectBmpIds,
      repository.findRecords('work-items', 'projectId', projectId),
    ),
  );
  const finding = previousFindings.get(question.responseKey);
  const offersWorkItem = question.answer === 'fail' && !(workItem && isWorkItemOpen(workItem));

  async function openWorkItemForm(): Promise<void> {
    // The last characters of the note may still be saving.
    const inspection = await editor.waitForSaves();
    const response = inspection.responses.find(
      (saved) => getResponseKey(saved) === question.responseKey,
    );
    const initialValues = buildWorkItemValues(
      { ...question, response },
      { inspection, project, today },
    );
    navigation.navigate('WorkItemForm', { initialValues });
  }

  return (
    <ItemCard
      {...props}
      saveError={saveError && `Not saved. ${saveError}`}
      isCameraBusy={isBusy}
      onTakePhoto={takePhoto}
      history={finding && <PreviousFinding finding={finding} item={question.item} />}
    >
      <PhotoGrid
        photoIds={question.response?.photoIds ?? []}
        onRemove={(photo) => editor.removePhoto(question, photo.id)}
      />
      {isCameraDenied && <CameraDeniedNotice />}
      {workItem && <WorkItemLink workItem={workItem} />}
      {offersWorkItem && <CreateWorkItemButton onPress={openWorkItemForm} />}
    </ItemCard>
  );
}
