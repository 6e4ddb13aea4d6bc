import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomBar, Button, IconButton } from '../../../components';

interface ChecklistToolbarProps {
  isComplete: boolean;
  onOpenSections: () => void;
  onNext: () => void;
  onSubmit: () => void;
}

export const ChecklistToolbar = memo(function ChecklistToolbar({
  isComplete,
  onOpenSections,
  onNext,
  onSubmit,
}: ChecklistToolbarProps): ReactElement {
  return (
    <BottomBar>
      <View className="flex-row flex-wrap items-center gap-2">
        <IconButton icon="list-outline" label="Sections" onPress={onOpenSections} />
        <View className="grow">
          <Button
            variant={isComplete ? 'secondary' : 'primary'}
            icon="arrow-down-outline"
            label={isComplete ? 'Finish' : 'Next'}
            accessibilityLabel={isComplete ? 'Finish' : 'Next unanswered item'}
            onPress={onNext}
          />
        </View>
        <View className="grow">
          <Button
            variant={isComplete ? 'primary' : 'secondary'}
            label="Submit"
            onPress={onSubmit}
          />
        </View>
      </View>
    </BottomBar>
  );
});
