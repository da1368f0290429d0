// The hairline row that lists are made of.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { spacing, type ColorName } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type Glyph } from '../basics/Icon';
import IconDisc from '../basics/IconDisc';
import Touchable from '../controls/Touchable';

export interface RowProps extends AccessibilityProps {
  title: string;
  /** A few quiet words on the title's line. */
  aside?: string | null;
  /** At the end of the title's line, so that the detail keeps its width. */
  besideTitle?: ReactNode;
  /** Text, or nested AppText where a part needs its own colour. */
  detail?: ReactNode;
  color?: ColorName;
  glyph?: Glyph;
  /** In place of a glyph: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** Part of the row, such as a badge. */
  trailing?: ReactNode;
  /** Under the words. */
  below?: ReactNode;
  /** Pressed apart from the row, such as a button or a switch. */
  control?: ReactNode;
  chevron?: boolean;
  onPress?(): void;
}

export default function Row({
  title,
  aside,
  besideTitle,
  detail,
  color,
  glyph,
  leading,
  trailing,
  below,
  control,
  chevron,
  onPress,
  ...accessibility
}: RowProps): ReactElement {
  const { colors } = useAppearance();
  const content = (
    <>
      {glyph ? <IconDisc glyph={glyph} color={color} /> : leading}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <AppText
            variant="strong"
            color={color}
            numberOfLines={2}
            style={styles.words}
          >
            {title}
            {Boolean(aside) && (
              <AppText variant="small" color="quiet">{` ${aside}`}</AppText>
            )}
          </AppText>
          {besideTitle}
        </View>
        {Boolean(detail) && (
          <AppText variant="small" color="quiet">
            {detail}
          </AppText>
        )}
        {Boolean(below) && <View style={styles.below}>{below}</View>}
      </View>
      {trailing}
      {chevron && <Icon glyph={ChevronRight} color="quiet" size={18} />}
    </>
  );
  return (
    <View style={[styles.row, { borderColor: colors.hairline }]}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          style={styles.main}
          {...accessibility}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main} {...accessibility}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 56,
    paddingVertical: 11,
  },
  words: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  below: { alignItems: 'flex-start', marginTop: spacing.xs },
});
