// Whether the screen is too narrow for a row of large figures.

import { useWindowDimensions } from 'react-native';

const NARROW_PHONE_WIDTH = 360;

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_PHONE_WIDTH;
}
