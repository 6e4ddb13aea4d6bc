import { DragDropContext, Draggable, Droppable } from '@hello-pangea/dnd';
import type { DropResult } from '@hello-pangea/dnd';
import {
  createNewSectionForm,
  createSectionRow,
  listOutlineRows,
  moveItem,
  moveSection,
} from '@siltline/domain/templates';
import clsx from 'clsx';
import { memo } from 'react';
import { IoAddOutline } from 'react-icons/io5';
import { v4 as generateKey } from 'uuid';
import { Button } from '../../../components';
import { useEditor } from './editor-context';
import { ItemList, getItemListId } from './ItemList';
import { Row } from './Row';

const GROUP_CLASSES = 'mb-4 overflow-clip rounded-2xl border bg-card';

export const Outline = memo(function Outline() {
  const { content, updateContent, openForm } = useEditor();

  function moveDroppedRow({ draggableId, source, destination }: DropResult): void {
    const row = listOutlineRows(content).find(({ key }) => key === draggableId);
    if (!row || !destination) return;
    const { droppableId, index } = destination;
    if (droppableId === source.droppableId && index === source.index) return;
    const sectionKey = content.sections.find(({ key }) => getItemListId(key) === droppableId)?.key;
    updateContent(() =>
      row.kind === 'section'
        ? moveSection(content, row.section, index)
        : moveItem(content, row.item, { sectionKey, index }),
    );
  }

  return (
    <DragDropContext onDragEnd={moveDroppedRow}>
      {/* The scroll margin keeps a focused control above the sticky save bar. */}
      <div role="group" aria-label="Outline" className="[&_:focus]:scroll-mb-24">
        <div role="group" aria-label="No section" className={clsx(GROUP_CLASSES, 'shadow-soft')}>
          <ItemList sectionKey={undefined} />
        </div>
        <Droppable droppableId="sections" type="section">
          {(droppable) => (
            <div ref={droppable.innerRef} {...droppable.droppableProps}>
              {content.sections.map((section, index) => {
                const row = createSectionRow(section);
                return (
                  <Draggable key={row.key} draggableId={row.key} index={index}>
                    {({ innerRef, draggableProps, dragHandleProps }, { isDragging }) => (
                      <div
                        ref={innerRef}
                        {...draggableProps}
                        role="group"
                        aria-label={section.title}
                        className={clsx(
                          GROUP_CLASSES,
                          isDragging ? 'border-primary shadow-xl' : 'shadow-soft',
                        )}
                      >
                        <Row row={row} dragHandleProps={dragHandleProps} />
                        <ItemList sectionKey={section.key} />
                      </div>
                    )}
                  </Draggable>
                );
              })}
              {droppable.placeholder}
            </div>
          )}
        </Droppable>
        <Button icon={IoAddOutline} onClick={() => openForm(createNewSectionForm(generateKey()))}>
          Add section
        </Button>
      </div>
    </DragDropContext>
  );
});
