// A bold strip over the map that reads at a glance: an icon and two lines.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useIsShort } from '../../../hooks/dashboard/useIsShort';
import { radius, spacing, target, type ColorName } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Icon, { type Glyph } from '../../basics/Icon';

export interface BannerProps {
  fill: ColorName;
  ink?: ColorName;
  glyph: Glyph;
  title: string;
  message: string;
  /** The title is a short figure, and so can be larger. */
  isFigure?: boolean;
  isAlert?: boolean;
}

const SIZES = {
  tall: { icon: 36, figure: 'title', title: 'heading', message: 'strong' },
  short: { icon: 28, figure: 'heading', title: 'strong', message: 'label' },
} as const;

export default function Banner({
  fill,
  ink = 'onFill',
  glyph,
  title,
  message,
  isFigure,
  isAlert,
}: BannerProps): ReactElement {
  const { colors } = useAppearance();
  const sizes = SIZES[useIsShort() ? 'short' : 'tall'];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon glyph={glyph} color={ink} size={sizes.icon} />
      <View style={styles.words}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant={isFigure ? sizes.figure : sizes.title}
          color={ink}
          numberOfLines={2}
        >
          {title}
        </AppText>
        <AppText variant={sizes.message} color={ink} numberOfLines={3}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: target.glove,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radius.l,
  },
  words: { flex: 1 },
});
