import { Draggable, Droppable } from '@hello-pangea/dnd';
import type { ChecklistItem } from '@siltline/domain/schemas';
import {
  createItemRow,
  createNewItemForm,
  createPasteForm,
  listSectionItems,
} from '@siltline/domain/templates';
import clsx from 'clsx';
import { memo, useMemo } from 'react';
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

const DraggableItem = memo(function DraggableItem({
  item,
  index,
}: {
  item: ChecklistItem;
  index: number;
}) {
  const row = useMemo(() => createItemRow(item), [item]);
  return (
    <Draggable draggableId={row.key} index={index}>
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
  );
});

export function ItemList({ sectionKey }: ItemListProps): ReactElement {
  const { content, openForm } = useEditor();
  const items = listSectionItems(content, sectionKey);
  return (
    <Droppable droppableId={getItemListId(sectionKey)} type="item">
      {({ innerRef, droppableProps, placeholder }, { isDraggingOver }) => (
        <div
          ref={innerRef}
          {...droppableProps}
          className={clsx(isDraggingOver && 'bg-primary-tint')}
        >
          {items.map((item, index) => (
            <DraggableItem key={item.key} item={item} index={index} />
          ))}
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
