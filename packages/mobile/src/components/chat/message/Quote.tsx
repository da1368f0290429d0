// The message that a reply answers, in short. A tap goes to it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { messageSummary, senderName } from '../../../helpers/chat';
import { useMessage } from '../../../hooks/chat/message/useMessage';
import { spacing, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Touchable from '../../controls/Touchable';

interface QuoteProps {
  channelId: string;
  messageId: string;
  onGoTo(seq: number): void;
}

export default function Quote({
  channelId,
  messageId,
  onGoTo,
}: QuoteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const quoted = useMessage(channelId, messageId);
  return (
    <Touchable
      onPress={() => quoted && onGoTo(quoted.seq)}
      style={[styles.quote, { borderColor: colors.accent }]}
    >
      <AppText variant="label" color="accent" numberOfLines={1}>
        {quoted
          ? t('chat.reply.to', { name: senderName(t, quoted) })
          : t('chat.reply.toUnknown')}
      </AppText>
      {quoted && (
        <AppText variant="small" color="quiet" numberOfLines={1}>
          {messageSummary(t, quoted)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: {
    minHeight: target.thumb,
    justifyContent: 'center',
    paddingHorizontal: spacing.s,
    borderLeftWidth: 3,
  },
});
