// The red strip that tells of an SOS, the rider's own or another's.

import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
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

export default function SosBanner({
  title,
  message,
  onPress,
  action,
}: SosBannerProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View style={[styles.banner, { backgroundColor: colors.dangerFill }]}>
      <Touchable aria-live="assertive" onPress={onPress} style={styles.status}>
        <Icon glyph={Siren} color="onFill" size={24} />
        <View style={styles.words}>
          <AppText variant="strong" color="onFill" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="small" color="onFill">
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
