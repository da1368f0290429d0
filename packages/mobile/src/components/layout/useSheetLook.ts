// The props that give every bottom sheet the same look and keyboard manners.

import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { floatingShadow, radius, spacing } from '../../theme/tokens';

export function useSheetLook(): Partial<BottomSheetProps> {
  const { colors } = useAppearance();
  const { top } = useSafeAreaInsets();
  return {
    // Left on, iOS reads the sheet as one element and hides what is inside.
    accessible: false,
    accessibilityRole: 'none',
    accessibilityLabel: null,
    topInset: top + spacing.s,
    // Leaves sideways drags to sliders, charts and swipe rows.
    activeOffsetY: [-8, 8],
    failOffsetX: [-12, 12],
    keyboardBlurBehavior: 'restore',
    backgroundStyle: [
      floatingShadow,
      {
        backgroundColor: colors.ground,
        borderRadius: 0,
        borderTopLeftRadius: radius.xl,
        borderTopRightRadius: radius.xl,
      },
    ],
    handleIndicatorStyle: { width: 56, backgroundColor: colors.handle },
  };
}
