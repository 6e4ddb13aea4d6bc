import { Draggable, Droppable } from '@hello-pangea/dnd';
import {
  createItemRow,
  createNewItemForm,
  createPasteForm,
  listSectionItems,
} from '@siltline/domain/templates';
import clsx from 'clsx';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { IoAddOutline, IoClipboardOutline } from 'react-icons/io5';
import { v4 as generateKey } from 'uuid';
import { Button } from '../../../components';
import { useEditor } from './editor-context';
import { Row } from './Row';

interface ItemListProps {
  sectionKey: string | undefined;
}

export function getItemListId(sectionKey = ''): string {
  return `items:${sectionKey}`;
}

// A `Droppable` renders again whenever a drag enters or leaves it.
const DraggableItems = memo(function DraggableItems({ sectionKey }: ItemListProps) {
  const rows = listSectionItems(useEditor().content, sectionKey).map(createItemRow);
  return rows.map((row, index) => (
    <Draggable key={row.key} draggableId={row.key} index={index}>
      {({ innerRef, draggableProps, dragHandleProps }, { isDragging }) => (
        <div
          ref={innerRef}
          {...draggableProps}
          className={clsx(isDragging && 'overflow-clip rounded-xl shadow-xl ring-2 ring-primary')}
        >
          <Row row={row} dragHandleProps={dragHandleProps} />
        </div>
      )}
    </Draggable>
  ));
});

export function ItemList({ sectionKey }: ItemListProps): ReactElement {
  const { content, openForm } = useEditor();
  return (
    <Droppable droppableId={getItemListId(sectionKey)} type="item">
      {({ innerRef, droppableProps, placeholder }, { isDraggingOver }) => (
        <div
          ref={innerRef}
          {...droppableProps}
          className={clsx(isDraggingOver && 'bg-primary-tint')}
        >
          <DraggableItems sectionKey={sectionKey} />
          {placeholder}
          <div className="flex items-center gap-1 bg-card p-2">
            <Button
              variant="ghost"
              size="small"
              icon={IoAddOutline}
              onClick={() => openForm(createNewItemForm(generateKey(), sectionKey))}
            >
              Add item
            </Button>
            <Button
              variant="ghost"
              size="small"
              icon={IoClipboardOutline}
              onClick={() => openForm(createPasteForm(sectionKey))}
            >
              Paste items
            </Button>
            {sectionKey === undefined && content.sections.length > 0 && (
              <span className="ml-auto pr-2 text-caption text-secondary">
                Before the first section
              </span>
            )}
          </div>
        </div>
      )}
    </Droppable>
  );
}
