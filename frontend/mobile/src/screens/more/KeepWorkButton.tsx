import { getDefinition } from '@siltline/domain/resources';
import type { AnyRecord, Project, RecordOf, ResourceName } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AppText, Button, RecordPicker, showErrorToast, useConfirm } from '../../components';
import {
  createBmpReplacementFilter,
  findKeepWorkOption,
  useAccount,
  useAccountState,
} from '../../sync';
import type { KeepWorkOption, RecordKey, UnsyncedItem } from '../../sync';

interface ActionProps {
  item: UnsyncedItem;
  deletedRecord: RecordKey;
}

interface ChooseAnotherButtonProps<Name extends ResourceName> {
  resource: Name;
  hint?: string;
  filter?: (record: RecordOf<Name>) => boolean;
  onSelect: (record: RecordOf<Name>) => void;
}

const ANSWERS_HINT =
  'Your answers can move to a BMP of the same type. If the project has none, add it there first.';
const BOUNDARY_HINT =
  'The boundary you drew can move to another project. If the site has none now, ask the office to add it first.';

function ChooseAnotherButton<Name extends ResourceName>({
  hint,
  ...pickerProps
}: ChooseAnotherButtonProps<Name>): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = `Choose another ${getDefinition(pickerProps.resource).label}`;
  return (
    <>
      {hint !== undefined && (
        <AppText variant="detail" color="secondary">
          {hint}
        </AppText>
      )}
      <Button label={label} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <RecordPicker {...pickerProps} title={label} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

function SaveAsNewButton({ deletedRecord: { resource, id } }: ActionProps): ReactElement {
  const { saveAsNewRecord } = useAccount();
  return (
    <Button
      label={`Save as a new ${getDefinition(resource).label}`}
      onPress={() => saveAsNewRecord(resource, id).catch(showErrorToast)}
    />
  );
}

function MoveBoundaryButton({ deletedRecord }: ActionProps): ReactElement {
  const { moveBoundary } = useAccount();
  const confirm = useConfirm();

  async function confirmMove(project: Project): Promise<void> {
    const isConfirmed = await confirm({
      title: `Move the boundary to “${project.name}”?`,
      message: project.boundary
        ? 'This project already has a boundary. Yours will replace it.'
        : 'The boundary you drew for the deleted project goes to this one.',
      confirmLabel: project.boundary ? 'Replace' : 'Move',
    });
    if (isConfirmed) await moveBoundary(deletedRecord.id, project.id).catch(showErrorToast);
  }

  return <ChooseAnotherButton resource="projects" hint={BOUNDARY_HINT} onSelect={confirmMove} />;
}

function ReplaceReferenceButton({
  item,
  deletedRecord: { resource, id },
}: ActionProps): ReactElement {
  const account = useAccount();
  const confirm = useConfirm();
  const { label, getDisplayName } = getDefinition(resource);
  const isBmp = resource === 'bmps';

  async function confirmMove(target: AnyRecord): Promise<void> {
    const isConfirmed = await confirm({
      title: `Move to “${getDisplayName(target)}”?`,
      message: `All your unsent work for the deleted ${label} goes to this one. This cannot be undone.`,
      confirmLabel: 'Move',
    });
    if (isConfirmed) await account.replaceReference(id, target.id).catch(showErrorToast);
  }

  return (
    <ChooseAnotherButton
      resource={resource}
      hint={isBmp && item.resource === 'inspections' ? ANSWERS_HINT : undefined}
      filter={isBmp ? createBmpReplacementFilter(account, item, id) : undefined}
      onSelect={confirmMove}
    />
  );
}

function UnlinkInspectionButton({ item: { resource, id } }: ActionProps): ReactElement {
  const { updateRecord } = useAccount();
  return (
    <Button
      label="Keep without its inspection"
      onPress={() =>
        updateRecord(resource, id, { inspectionId: null, itemKey: null }).catch(showErrorToast)
      }
    />
  );
}

const BUTTONS_BY_ACTION: Record<KeepWorkOption['action'], ComponentType<ActionProps>> = {
  save_as_new: SaveAsNewButton,
  move_boundary: MoveBoundaryButton,
  replace_reference: ReplaceReferenceButton,
  unlink_inspection: UnlinkInspectionButton,
};

export function KeepWorkButton({ item }: { item: UnsyncedItem }): ReactElement | null {
  const account = useAccount();
  const option = useAccountState(useShallow(() => findKeepWorkOption(account, item)));
  if (!option) return null;
  const ActionButton = BUTTONS_BY_ACTION[option.action];
  return <ActionButton item={item} deletedRecord={option} />;
}
