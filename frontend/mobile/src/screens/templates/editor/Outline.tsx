import type { TemplateContent } from '@siltline/domain/schemas';
import {
  createRowForm,
  createSectionRow,
  describeRow,
  describeRowPosition,
  listOutlineRows,
  moveRow,
  shiftRow,
} from '@siltline/domain/templates';
import type { EditorAction, OutlineError, OutlineRow } from '@siltline/domain/templates';
import { useMemo, useState } from 'react';
import type { Dispatch, ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyState } from '../../../components';
import { useRecords } from '../../../sync';
import { OutlineActions } from './OutlineActions';
import { OutlineRowCard, useRowHeight } from './OutlineRowCard';
import { ReorderableList } from './ReorderableList';
import { RowActions } from './RowActions';

const EMPTY_STATES = {
  item: {
    title: 'No items yet',
    message: 'Add them one at a time, or paste the lines of an existing form.',
  },
  section: {
    title: 'No sections',
    message: 'A section groups items, and can repeat for each BMP.',
  },
};

interface OutlineProps {
  content: TemplateContent;
  errors: readonly OutlineError[];
  /** The kind of row that is added and dragged. With `section`, the items are hidden. */
  rowKind: OutlineRow['kind'];
  header: ReactElement;
  dispatch: Dispatch<EditorAction>;
  onSave: () => void;
}

export function Outline({
  content,
  errors,
  rowKind,
  header,
  dispatch,
  onSave,
}: OutlineProps): ReactElement {
  const bmpTypes = useRecords('bmp-types');
  const rowHeight = useRowHeight();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const rows = useMemo(
    () => (rowKind === 'item' ? listOutlineRows(content) : content.sections.map(createSectionRow)),
    [content, rowKind],
  );
  const selectedRow = rows.find(({ key }) => key === selectedKey);

  function moveRowBy(row: OutlineRow, offset: number): void {
    const movedContent = shiftRow(content, row, offset);
    dispatch({ type: 'edit', content: movedContent });
    AccessibilityInfo.announceForAccessibility(describeRowPosition(row, movedContent));
  }

  return (
    <>
      <ReorderableList
        rows={rows}
        rowHeight={rowHeight}
        selectedKey={selectedKey}
        header={header}
        empty={<EmptyState icon="list-outline" {...EMPTY_STATES[rowKind]} />}
        canDrag={(row) => row.kind === rowKind}
        onMove={(row, index) => {
          setSelectedKey(null);
          dispatch({ type: 'edit', content: moveRow(content, row, index) });
        }}
        renderRow={(row, isDragged) => (
          <OutlineRowCard
            row={row}
            summary={describeRow(row, content, bmpTypes)}
            hasError={errors.some((error) => error.row?.key === row.key)}
            hasHandle={row.kind === rowKind}
            isSelected={isDragged || row === selectedRow}
            onEdit={() => dispatch({ type: 'openForm', form: createRowForm(row) })}
            onMove={(offset) => moveRowBy(row, offset)}
            onSelect={() => setSelectedKey(row === selectedRow ? null : row.key)}
          />
        )}
      />
      {selectedRow ? (
        <RowActions
          row={selectedRow}
          content={content}
          dispatch={dispatch}
          onMove={(offset) => moveRowBy(selectedRow, offset)}
          onClose={() => setSelectedKey(null)}
        />
      ) : (
        <OutlineActions
          rowKind={rowKind}
          sectionKey={content.sections.at(-1)?.key}
          dispatch={dispatch}
          onSave={onSave}
        />
      )}
    </>
  );
}
