import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CARD_SHADOW, IconButton, Notice } from '../../components';
import type { Action } from '../../components';
import { useDependencies } from '../../dependencies';
import { usePalette } from '../../theme/use-palette';
import type { DeviceLocation } from './use-device-location';

interface MapButtonProps extends Required<Action> {
  disabled?: boolean;
  isLoading?: boolean;
}

/** A round button that floats above a map. */
export function MapButton({ isLoading, ...buttonProps }: MapButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="h-12 w-12 items-center justify-center rounded-full bg-card"
      style={CARD_SHADOW}
    >
      {isLoading ? <ActivityIndicator color={palette.primary} /> : <IconButton {...buttonProps} />}
    </View>
  );
}

interface MyLocationButtonProps {
  deviceLocation: DeviceLocation;
  onPress: () => void;
}

export function MyLocationButton({ deviceLocation, onPress }: MyLocationButtonProps): ReactElement {
  return (
    <MapButton
      label="My location"
      icon="locate-outline"
      disabled={deviceLocation.isDenied}
      isLoading={deviceLocation.isLocating}
      onPress={onPress}
    />
  );
}

export function LocationDeniedNotice({ message }: { message: string }): ReactElement {
  const { links } = useDependencies();
  return (
    <Notice
      tone="neutral"
      message={message}
      action={{ label: 'Open Settings', onPress: () => void links.openSettings() }}
    />
  );
}
