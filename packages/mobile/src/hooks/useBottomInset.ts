// The room to leave for the home bar, which a tab bar already covers.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTab() ? 0 : bottom;
}
