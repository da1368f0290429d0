// The dark card that carries a screen's one big figure.

import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { gutter, radius, spacing } from '../../theme/tokens';
import AppText from './AppText';

interface HeadlineCardProps {
  /** "This week" */
  label?: string;
  /** "86" */
  figure: string;
  /** "of 120 km" */
  caption?: string;
  /** For a screen reader, where there is no label. */
  spokenFigure?: string;
  /** Drawn on the dark ground, so in the `onFill` colours. */
  children?: ReactNode;
}

export default function HeadlineCard({
  label,
  figure,
  caption,
  spokenFigure,
  children,
}: HeadlineCardProps): ReactElement {
  const { colors } = useAppearance();
  const gradientId = useId();
  return (
    <View style={[styles.card, { backgroundColor: colors.headlineTo }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.headlineFrom} />
              <Stop offset="1" stopColor={colors.headlineTo} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View>
        {label !== undefined && (
          <AppText variant="small" color="onFillQuiet" style={styles.label}>
            {label}
          </AppText>
        )}
        <View accessible aria-label={spokenFigure} style={styles.figures}>
          <AppText variant="hero" color="onFill">
            {figure}
          </AppText>
          <AppText variant="strong" color="onFillQuiet">
            {caption}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.m,
    padding: gutter,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  label: { textTransform: 'uppercase' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.m,
  },
});
