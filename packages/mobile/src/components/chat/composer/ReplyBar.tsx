// Over the composer: the message that the rider is answering, if any.

import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { draftEdited, selectReplyToId } from '../../../store/chat/chat';
import { spacing } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import Quote from '../message/Quote';

interface ReplyBarProps {
  channelId: string;
  onGoTo(seq: number): void;
}

export default function ReplyBar({
  channelId,
  onGoTo,
}: ReplyBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const dispatch = useAppDispatch();
  const replyToId = useAppSelector(state => selectReplyToId(state, channelId));
  if (!replyToId) return null;
  return (
    <View style={[styles.bar, { borderColor: colors.hairline }]}>
      <View style={styles.quote}>
        <Quote channelId={channelId} messageId={replyToId} onGoTo={onGoTo} />
      </View>
      <RoundButton
        look="bare"
        glyph={X}
        label={t('chat.reply.cancel')}
        onPress={() =>
          dispatch(draftEdited({ channelId, replyToId: undefined }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingLeft: spacing.l,
    paddingRight: spacing.m,
    paddingTop: spacing.s,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  quote: { flex: 1 },
});
