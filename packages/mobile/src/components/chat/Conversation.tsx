// The body of a conversation: its messages over the composer.

import type { Thread } from '@softpedal/shared';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { usePaywallWhenFull } from '../../hooks/account/usePaywallWhenFull';
import { useConversation } from '../../hooks/chat/useConversation';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../store/connection';
import { spacing } from '../../theme/tokens';
import EmptyState from '../states/EmptyState';
import FailureNotice from '../states/FailureNotice';
import Loaded from '../states/Loaded';
import Notice from '../states/Notice';
import Composer from './composer/Composer';
import ReplyBar from './composer/ReplyBar';
import MessageList from './MessageList';
import PinnedBar from './PinnedBar';

interface ConversationProps {
  thread: Thread;
}

export default function Conversation({
  thread,
}: ConversationProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const isOffline = useAppSelector(selectIsOffline);
  const query = useConversation(thread);
  const firstUnreadSeq = thread.unreadCount > 0 ? thread.readSeq + 1 : null;
  const [targetSeq, goTo] = useState(firstUnreadSeq);
  usePaywallWhenFull();

  const rows = query.currentData ?? [];
  const isStale = rows.length > 0 && Boolean(query.error) && !isOffline;

  return (
    <View style={[styles.frame, { borderColor: colors.hairline }]}>
      {thread.pinnedMessage && (
        <PinnedBar message={thread.pinnedMessage} onGoTo={goTo} />
      )}
      {isStale && (
        <View style={styles.notice}>
          <FailureNotice error={query.error} onRetry={query.refetch} />
        </View>
      )}
      {rows.length > 0 ? (
        <MessageList
          thread={thread}
          rows={rows}
          targetSeq={targetSeq}
          onGoTo={goTo}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <Loaded query={query}>
            {() => (
              <EmptyState
                glyph={MessageCircle}
                title={t('chat.conversation.emptyTitle')}
                message={t('chat.conversation.emptyMessage')}
              />
            )}
          </Loaded>
        </ScrollView>
      )}
      {thread.kind === 'direct' && !thread.peer ? (
        <View style={styles.notice}>
          <Notice message={t('errors.cannot_message')} />
        </View>
      ) : (
        <>
          <ReplyBar channelId={thread.id} onGoTo={goTo} />
          <Composer thread={thread} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  notice: { padding: spacing.m },
  empty: { flexGrow: 1 },
});
