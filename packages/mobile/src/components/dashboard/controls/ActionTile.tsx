// A labelled button of the dashboard's row, large enough for a glove.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { radius, spacing, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Icon, { type Glyph } from '../../basics/Icon';
import type { Action } from '../../controls/Button';
import Touchable from '../../controls/Touchable';

interface ActionTileProps extends Action {
  glyph: Glyph;
  isPrimary?: boolean;
}

export default function ActionTile({
  label,
  glyph,
  isPrimary,
  onPress,
}: ActionTileProps): ReactElement {
  const { colors, dark } = useAppearance();
  const plainFill = dark ? colors.card : colors.tile;
  const ink = isPrimary ? 'onFill' : 'text';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { backgroundColor: isPrimary ? colors.accentFill : plainFill },
      ]}
    >
      <Icon glyph={glyph} color={ink} />
      <AppText
        variant="label"
        color={ink}
        centered
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: target.glove,
    paddingVertical: 6,
    borderRadius: radius.m,
  },
  label: { lineHeight: 15 },
});
