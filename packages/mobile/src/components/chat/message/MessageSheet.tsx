// What can be done with one message: react, reply, pin, copy, report or delete.

import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@softpedal/shared';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useDevice } from '../../../context/RuntimeContext';
import { messageSummary, senderName } from '../../../helpers/chat';
import { isUnsent, type ChatRow } from '../../../hooks/chat/chatRows';
import { useDeleteMessage } from '../../../hooks/chat/message/useDeleteMessage';
import { usePinMessage } from '../../../hooks/chat/message/usePinMessage';
import { useReaction } from '../../../hooks/chat/message/useReaction';
import { useAppDispatch } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import { draftEdited } from '../../../store/chat/chat';
import { radius, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Touchable from '../../controls/Touchable';
import Sheet from '../../layout/Sheet';
import Row from '../../lists/Row';
import ReportContentSheet from '../../reports/ReportContentSheet';

interface MessageSheetProps {
  thread: Thread;
  row: ChatRow;
  onClose(): void;
}

const EMOJI = ['👍', '❤️', '😂', '😮', '🚴', '☕'];

export default function MessageSheet({
  thread,
  row,
  onClose,
}: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { sharing } = useDevice();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const pin = usePinMessage(thread, row.message.id);
  const reaction = useReaction(row.message);
  const deleteMessage = useDeleteMessage(thread, row);
  const [isReporting, setIsReporting] = useState(false);
  const { id, body, channelId, sender } = row.message;
  const isStored = !isUnsent(row.delivery);

  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };
  function copy(): void {
    sharing.copy(body);
    toast(t('chat.message.copied'));
  }

  if (isReporting) {
    const reported = { kind: 'message', targetId: id } as const;
    return <ReportContentSheet target={reported} onClose={onClose} />;
  }
  return (
    <Sheet title={senderName(t, row.message)} onClose={onClose}>
      <AppText color="quiet" numberOfLines={2}>
        {messageSummary(t, row.message)}
      </AppText>
      {isStored && (
        <View style={styles.emojiRow}>
          {EMOJI.map(emoji => (
            <Touchable
              key={emoji}
              aria-label={t('chat.message.react', { emoji })}
              aria-selected={emoji === reaction.mine}
              onPress={closing(() => reaction.toggle(emoji))}
              style={[
                styles.emoji,
                { backgroundColor: colors.tile, borderColor: colors.accent },
                emoji === reaction.mine && styles.chosen,
              ]}
            >
              <AppText variant="heading">{emoji}</AppText>
            </Touchable>
          ))}
        </View>
      )}
      <View>
        {isStored && (
          <Row
            glyph={Reply}
            title={t('chat.reply.start')}
            onPress={closing(() =>
              dispatch(draftEdited({ channelId, replyToId: id }))
            )}
          />
        )}
        {isStored && pin && (
          <Row glyph={Pin} title={pin.label} onPress={closing(pin.onPress)} />
        )}
        {body !== '' && (
          <Row
            glyph={Copy}
            title={t('chat.message.copy')}
            onPress={closing(copy)}
          />
        )}
        {sender && !row.delivery && (
          <>
            <Row
              glyph={User}
              title={t('chat.message.profile')}
              onPress={closing(() =>
                navigation.navigate('Rider', { userId: sender.id })
              )}
            />
            <Row
              glyph={Flag}
              title={t('chat.message.report')}
              onPress={() => setIsReporting(true)}
            />
          </>
        )}
        {deleteMessage && (
          <Row
            glyph={Trash}
            color="danger"
            title={t('common.delete')}
            onPress={closing(deleteMessage)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emojiRow: { flexDirection: 'row', justifyContent: 'space-between' },
  emoji: {
    width: target.thumb,
    height: target.thumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chosen: { borderWidth: 2 },
});
