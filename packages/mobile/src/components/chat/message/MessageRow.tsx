// One message with all that stands around it: day, sender, reactions and ticks.

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { senderName } from '../../../helpers/chat';
import { dayText } from '../../../helpers/days';
import type { ChatRow } from '../../../hooks/chat/chatRows';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Badge from '../../basics/Badge';
import RefusalNotice from '../RefusalNotice';
import Bubble from './Bubble';
import MessageStatus from './MessageStatus';
import Quote from './Quote';
import Reactions from './Reactions';

interface MessageRowProps extends ChatRow {
  today: number;
  namesSender: boolean;
  onOptions(messageId: string): void;
  onGoTo(seq: number): void;
  onViewPhoto(mediaId: string): void;
}

function MessageRow({
  message,
  delivery,
  refusal,
  opensDay,
  opensUnread,
  opensRun,
  closesRun,
  today,
  namesSender,
  onOptions,
  onGoTo,
  onViewPhoto,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, channelId, reactions, replyToId, sentAt } = message;
  return (
    <View style={delivery ? styles.mine : styles.theirs}>
      {opensDay && (
        <AppText
          role="heading"
          variant="small"
          color="quiet"
          style={styles.separator}
        >
          {dayText(t, format, sentAt, today)}
        </AppText>
      )}
      {opensUnread && (
        <View style={styles.separator}>
          <Badge label={t('chat.conversation.newMessages')} />
        </View>
      )}
      {opensRun && namesSender && !delivery && (
        <AppText
          variant="small"
          color="quiet"
          numberOfLines={1}
          style={styles.sender}
        >
          {senderName(t, message)}
        </AppText>
      )}
      {replyToId !== null && (
        <View style={styles.quote}>
          <Quote channelId={channelId} messageId={replyToId} onGoTo={onGoTo} />
        </View>
      )}
      <Bubble
        opensRun={opensRun}
        closesRun={closesRun}
        message={message}
        delivery={delivery}
        onOptions={() => onOptions(id)}
        onViewPhoto={onViewPhoto}
      />
      {Object.keys(reactions).length > 0 && <Reactions message={message} />}
      {closesRun && <MessageStatus sentAt={sentAt} delivery={delivery} />}
      {refusal && (
        <View style={styles.refusal}>
          <RefusalNotice message={message} refusal={refusal} />
        </View>
      )}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  mine: { alignItems: 'flex-end', paddingTop: 2 },
  theirs: { alignItems: 'flex-start', paddingTop: 2 },
  separator: { alignSelf: 'center', marginVertical: spacing.s },
  sender: { marginBottom: 2, paddingHorizontal: spacing.m },
  quote: { maxWidth: '84%', margin: spacing.xs },
  refusal: { alignSelf: 'stretch', marginVertical: spacing.xs },
});
