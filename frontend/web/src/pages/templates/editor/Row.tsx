import type { DraggableProvidedDragHandleProps } from '@hello-pangea/dnd';
import { createRowForm, describeRow, getRemovalConfirmation } from '@siltline/domain/templates';
import type { OutlineRow } from '@siltline/domain/templates';
import clsx from 'clsx';
import { memo, useRef } from 'react';
import type { ReactElement } from 'react';
import { IoReorderTwoOutline } from 'react-icons/io5';
import { useBmpTypes } from '../BmpTypesProvider';
import { useWasNearViewport } from '../use-was-near-viewport';
import { useEditor } from './editor-context';
import type { EditorActions } from './editor-context';
import { RowButtons } from './RowButtons';
import type { RowButtonsProps } from './RowButtons';

interface RowProps {
  row: OutlineRow;
  dragHandleProps: DraggableProvidedDragHandleProps | null;
}

interface RowViewProps extends RowProps, RowButtonsProps, EditorActions {
  caption: string;
  hasError: boolean;
}

const RowView = memo(function RowView({
  row,
  dragHandleProps,
  caption,
  hasError,
  openForm,
  ...buttonProps
}: RowViewProps) {
  const isSection = row.kind === 'section';
  const rowRef = useRef<HTMLDivElement>(null);
  const hasControls = useWasNearViewport(rowRef);

  return (
    <div
      ref={rowRef}
      className={clsx('group flex items-center border-b pr-2', isSection ? 'bg-page' : 'bg-card')}
    >
      <div
        {...dragHandleProps}
        aria-label={`Reorder: ${row.title}`}
        className="flex w-11 shrink-0 items-center justify-center self-stretch rounded-xl text-secondary hover:text-foreground focus-visible:-outline-offset-4"
      >
        {hasControls && <IoReorderTwoOutline aria-hidden size={20} />}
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
            hasError ? 'font-medium text-danger' : 'text-secondary',
          )}
        >
          {caption}
        </span>
      </button>
      {/* A drag measures each row once, so mounting the buttons must not change its size. */}
      <div className="flex w-32 shrink-0 group-focus-within:opacity-100 group-hover:opacity-100 [@media(hover:hover)]:opacity-0">
        {hasControls && <RowButtons row={row} {...buttonProps} />}
      </div>
    </div>
  );
});

/** Reads what the row shows from the content, so that `RowView` renders only when that changes. */
export function Row({ row, dragHandleProps }: RowProps): ReactElement {
  const { content, errors, updateContent, openForm } = useEditor();
  const bmpTypes = useBmpTypes();
  const rowError = errors.find((error) => error.row?.key === row.key);
  return (
    <RowView
      {...{ row, dragHandleProps, updateContent, openForm }}
      caption={rowError?.message ?? describeRow(row, content, bmpTypes)}
      hasError={rowError !== undefined}
      removalConfirmation={getRemovalConfirmation(content, row)}
    />
  );
}
