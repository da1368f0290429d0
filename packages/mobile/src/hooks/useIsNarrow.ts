// Whether a line has little room, on a small phone or with large text.

import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
