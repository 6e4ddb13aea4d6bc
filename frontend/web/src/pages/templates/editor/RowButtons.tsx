import { duplicateRow, removeRow, shiftRow } from '@siltline/domain/templates';
import type { Confirmation, OutlineRow } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import {
  IoArrowDownOutline,
  IoArrowUpOutline,
  IoCopyOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { v4 as generateKey } from 'uuid';
import { IconButton, useConfirm } from '../../../components';
import type { EditorActions } from './editor-context';

export interface RowButtonsProps extends Pick<EditorActions, 'updateContent'> {
  row: OutlineRow;
  removalConfirmation: Confirmation | null;
}

export function RowButtons({
  row,
  removalConfirmation,
  updateContent,
}: RowButtonsProps): ReactElement {
  const confirm = useConfirm();

  async function requestRemoval(): Promise<void> {
    if (removalConfirmation && !(await confirm(removalConfirmation))) return;
    updateContent((content) => removeRow(content, row));
  }

  return (
    <>
      <IconButton
        icon={IoArrowUpOutline}
        label={`Move up: ${row.title}`}
        title="Move up"
        onClick={() => updateContent((content) => shiftRow(content, row, -1))}
      />
      <IconButton
        icon={IoArrowDownOutline}
        label={`Move down: ${row.title}`}
        title="Move down"
        onClick={() => updateContent((content) => shiftRow(content, row, 1))}
      />
      <IconButton
        icon={IoCopyOutline}
        label={`Duplicate: ${row.title}`}
        title="Duplicate"
        onClick={() => updateContent((content) => duplicateRow(content, row, generateKey))}
      />
      <IconButton
        icon={IoTrashOutline}
        label={`Remove: ${row.title}`}
        title="Remove"
        onClick={requestRemoval}
      />
    </>
  );
}
