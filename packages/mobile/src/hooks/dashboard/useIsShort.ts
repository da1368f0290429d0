// Whether height is scarce: on a small phone, or any phone turned sideways.

import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 700;

export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_BELOW;
}
