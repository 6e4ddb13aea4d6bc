import type { DraggableProvidedDragHandleProps } from '@hello-pangea/dnd';
import {
  createRowForm,
  describeRow,
  duplicateRow,
  getRemovalConfirmation,
  removeRow,
  shiftRow,
} from '@siltline/domain/templates';
import type { OutlineRow } from '@siltline/domain/templates';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import {
  IoArrowDownOutline,
  IoArrowUpOutline,
  IoCopyOutline,
  IoReorderTwoOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { v4 as generateKey } from 'uuid';
import { IconButton, useConfirm } from '../../../components';
import { useBmpTypes } from '../BmpTypesProvider';
import { useEditor } from './editor-context';

interface RowProps {
  row: OutlineRow;
  dragHandleProps: DraggableProvidedDragHandleProps | null;
}

export function Row({ row, dragHandleProps }: RowProps): ReactElement {
  const { content, errors, setContent, openForm } = useEditor();
  const bmpTypes = useBmpTypes();
  const confirm = useConfirm();
  const errorMessage = errors.find((error) => error.row?.key === row.key)?.message;
  const isSection = row.kind === 'section';

  async function requestRemoval(): Promise<void> {
    const confirmation = getRemovalConfirmation(content, row);
    if (!confirmation || (await confirm(confirmation))) setContent(removeRow(content, row));
  }

  return (
    <div
      className={clsx('group flex items-center border-b pr-2', isSection ? 'bg-page' : 'bg-card')}
    >
      <div
        {...dragHandleProps}
        aria-label={`Reorder: ${row.title}`}
        className="flex w-11 shrink-0 items-center justify-center self-stretch rounded-xl text-secondary hover:text-foreground focus-visible:-outline-offset-4"
      >
        <IoReorderTwoOutline aria-hidden size={20} />
      </div>
      <button
        type="button"
        className="group/edit min-w-0 flex-1 rounded-lg py-2.5 pr-2 text-left focus-visible:-outline-offset-2"
        onClick={() => openForm(createRowForm(row))}
      >
        <span
          className={clsx(
            'block group-hover/edit:text-primary',
            isSection ? 'text-base font-semibold' : 'font-medium',
          )}
        >
          {row.title}
        </span>
        <span
          className={clsx(
            'block text-caption',
            errorMessage ? 'font-medium text-danger' : 'text-secondary',
          )}
        >
          {errorMessage ?? describeRow(row, content, bmpTypes)}
        </span>
      </button>
      <div className="flex group-focus-within:opacity-100 group-hover:opacity-100 [@media(hover:hover)]:opacity-0">
        <IconButton
          icon={IoArrowUpOutline}
          label={`Move up: ${row.title}`}
          title="Move up"
          onClick={() => setContent(shiftRow(content, row, -1))}
        />
        <IconButton
          icon={IoArrowDownOutline}
          label={`Move down: ${row.title}`}
          title="Move down"
          onClick={() => setContent(shiftRow(content, row, 1))}
        />
        <IconButton
          icon={IoCopyOutline}
          label={`Duplicate: ${row.title}`}
          title="Duplicate"
          onClick={() => setContent(duplicateRow(content, row, generateKey))}
        />
        <IconButton
          icon={IoTrashOutline}
          label={`Remove: ${row.title}`}
          title="Remove"
          onClick={requestRemoval}
        />
      </div>
    </div>
  );
}
