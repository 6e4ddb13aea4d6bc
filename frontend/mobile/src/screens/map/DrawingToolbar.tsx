import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '../../components';
import type { DrawingProps } from './DrawingMap';

export function DrawingToolbar({
  drawing,
  dispatch,
  headline,
}: DrawingProps & { headline: string }): ReactElement {
  const { shape, history, selectedVertex } = drawing;
  return (
    <View className="-my-2 -mr-3 flex-row items-center">
      <AppText
        variant="heading"
        aria-live="polite"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {headline}
      </AppText>
      {selectedVertex && shape.mode === 'area' ? (
        <Button
          variant="danger"
          label="Remove vertex"
          onPress={() => dispatch({ type: 'removeSelected' })}
        />
      ) : (
        <Button
          variant="text"
          label="Clear"
          disabled={shape.polygons.length === 0}
          onPress={() => dispatch({ type: 'clear', mode: shape.mode })}
        />
      )}
      <Button
        variant="text"
        label="Undo"
        disabled={history.length === 0}
        onPress={() => dispatch({ type: 'undo' })}
      />
    </View>
  );
}
