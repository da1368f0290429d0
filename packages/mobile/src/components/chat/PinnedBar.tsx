// Over a conversation: its pinned message. A tap goes to it.

import type { MessagePreview } from '@softpedal/shared';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { messageSummary } from '../../helpers/chat';
import { spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Touchable from '../controls/Touchable';

interface PinnedBarProps {
  message: MessagePreview;
  onGoTo(seq: number): void;
}

export default function PinnedBar({
  message,
  onGoTo,
}: PinnedBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const text = messageSummary(t, message);
  return (
    <Touchable
      aria-label={t('chat.pin.label', { text })}
      onPress={() => onGoTo(message.seq)}
      style={[styles.bar, { backgroundColor: colors.tile }]}
    >
      <Icon glyph={Pin} color="accent" size={18} />
      <AppText variant="small" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: target.thumb,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
  },
  text: { flex: 1 },
});
