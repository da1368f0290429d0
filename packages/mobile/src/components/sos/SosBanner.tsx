// The red strip that tells of an SOS, the rider's own or another's.

import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radius, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Button, { type Action } from '../controls/Button';
import Touchable from '../controls/Touchable';

interface SosBannerProps {
  title: string;
  message: string;
  onPress(): void;
  action?: Action;
}

/** The banner does not scroll away, so it must leave room for the screen. */
const MAX_TEXT_SCALE = 1.15;

export default function SosBanner({
  title,
  message,
  onPress,
  action,
}: SosBannerProps): ReactElement {
  const { colors } = useAppearance();
  const isCramped = useIsNarrow() && action !== undefined;
  return (
    <View style={[styles.banner, { backgroundColor: colors.dangerFill }]}>
      <Touchable aria-live="assertive" onPress={onPress} style={styles.status}>
        {!isCramped && <Icon glyph={Siren} color="onFill" size={24} />}
        <View style={styles.words}>
          <AppText
            variant="strong"
            color="onFill"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="small"
            color="onFill"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {message}
          </AppText>
        </View>
      </Touchable>
      {action && <Button look="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    padding: spacing.s,
    borderRadius: radius.l,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: target.glove,
    paddingLeft: spacing.s,
  },
  words: { flex: 1 },
  action: { minHeight: target.glove, minWidth: target.glove, maxWidth: '40%' },
});
