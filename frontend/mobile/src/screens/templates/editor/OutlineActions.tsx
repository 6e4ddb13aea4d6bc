import {
  createNewItemForm,
  createNewSectionForm,
  createPasteForm,
} from '@siltline/domain/templates';
import type { EditorAction, EditorForm, OutlineRow } from '@siltline/domain/templates';
import type { Dispatch, ReactElement } from 'react';
import { View } from 'react-native';
import { BottomBar, Button } from '../../../components';
import { useAccount } from '../../../sync';

interface OutlineActionsProps {
  rowKind: OutlineRow['kind'];
  /** The section that is preselected for new items. */
  sectionKey: string | undefined;
  dispatch: Dispatch<EditorAction>;
  onSave: () => void;
}

export function OutlineActions({
  rowKind,
  sectionKey,
  dispatch,
  onSave,
}: OutlineActionsProps): ReactElement {
  const { generateId } = useAccount();
  const openForm = (form: EditorForm): void => dispatch({ type: 'openForm', form });
  return (
    <BottomBar>
      <View className="flex-row flex-wrap gap-2">
        {rowKind === 'item' ? (
          <>
            <Button
              variant="secondary"
              label="Add item"
              onPress={() => openForm(createNewItemForm(generateId(), sectionKey))}
            />
            <Button
              variant="secondary"
              label="Paste"
              onPress={() => openForm(createPasteForm(sectionKey))}
            />
          </>
        ) : (
          <Button
            variant="secondary"
            label="Add section"
            onPress={() => openForm(createNewSectionForm(generateId()))}
          />
        )}
        <View className="grow">
          <Button label="Save" onPress={onSave} />
        </View>
      </View>
    </BottomBar>
  );
}
