import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fireEvent, runAction, screen } from '../support';

export const SITE_PIN = { type: 'Point', coordinates: [-77.91, 38.56] };

/** Taps the topmost map at points in its own pixels. */
export async function tapMap(...points: number[][]) {
  for (const [locationX, locationY] of points) {
    const surface = screen.getAllByTestId('map-surface').at(-1)!;
    await runAction(() =>
      fireEvent(surface, 'responderRelease', { nativeEvent: { locationX, locationY } }),
    );
  }
}

export function dragVertex(label: string, translationX: number, translationY: number) {
  const events = [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    ...[State.ACTIVE, State.ACTIVE, State.END].map((state) => ({
      state,
      translationX,
      translationY,
    })),
  ];
  return runAction(() => fireGestureHandler(getByGestureTestId(label), events));
}
