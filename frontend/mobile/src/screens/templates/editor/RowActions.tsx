import type { TemplateContent } from '@siltline/domain/schemas';
import {
  createNewItemForm,
  describeRowPosition,
  duplicateRow,
  getRemovalConfirmation,
  getRowPosition,
  removeRow,
} from '@siltline/domain/templates';
import type { EditorAction, OutlineRow } from '@siltline/domain/templates';
import type { Dispatch, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, BottomBar, Button, useConfirm } from '../../../components';
import { useAccount } from '../../../sync';
import { Toolbar, ToolbarButton } from '../Toolbar';

interface RowActionsProps {
  row: OutlineRow;
  content: TemplateContent;
  dispatch: Dispatch<EditorAction>;
  onMove: (offset: number) => void;
  onClose: () => void;
}

export function RowActions({
  row,
  content,
  dispatch,
  onMove,
  onClose,
}: RowActionsProps): ReactElement {
  const { generateId } = useAccount();
  const confirm = useConfirm();
  const { index, count } = getRowPosition(content, row);

  async function requestRemoval(): Promise<void> {
    const confirmation = getRemovalConfirmation(content, row);
    if (confirmation && !(await confirm(confirmation))) return;
    dispatch({ type: 'edit', content: removeRow(content, row) });
  }

  return (
    <BottomBar>
      <View className="-my-1 -mr-3 flex-row items-center">
        <View className="flex-1">
          <AppText variant="label" numberOfLines={1}>
            {row.title}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {describeRowPosition(row, content)}
          </AppText>
        </View>
        <Button variant="text" label="Done" onPress={onClose} />
      </View>
      <Toolbar>
        <ToolbarButton
          label="Move up"
          icon="arrow-up-outline"
          disabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <ToolbarButton
          label="Move down"
          icon="arrow-down-outline"
          disabled={index === count - 1}
          onPress={() => onMove(1)}
        />
        {row.kind === 'section' && (
          <ToolbarButton
            label="Add item"
            icon="add-outline"
            onPress={() =>
              dispatch({ type: 'openForm', form: createNewItemForm(generateId(), row.section.key) })
            }
          />
        )}
        <ToolbarButton
          label="Duplicate"
          icon="copy-outline"
          onPress={() =>
            dispatch({ type: 'edit', content: duplicateRow(content, row, generateId) })
          }
        />
        <ToolbarButton
          label="Remove"
          icon="trash-outline"
          color="danger"
          onPress={requestRemoval}
        />
      </Toolbar>
    </BottomBar>
  );
}
