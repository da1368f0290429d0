// The Chat tab: every conversation, the most recently active first.

import { useNavigation } from '@react-navigation/native';
import { asSinglePage } from '@softpedal/shared';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NotificationsOff from '../../components/chat/NotificationsOff';
import ThreadRow from '../../components/chat/ThreadRow';
import RoundButton from '../../components/controls/RoundButton';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import EmptyState from '../../components/states/EmptyState';
import { useThreads } from '../../hooks/chat/useThreads';
import { useListThreadsInfiniteQuery } from '../../services/chat';

export default function ThreadsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListThreadsInfiniteQuery();
  const pages = [asSinglePage(useThreads())];
  const newMessage = {
    label: t('chat.threads.new'),
    onPress: () => navigation.navigate('NewMessage'),
  };
  return (
    <Screen
      scrolls={false}
      title={t('common.tabs.chat')}
      actions={<RoundButton glyph={SquarePen} {...newMessage} />}
    >
      <PagedList
        query={{ ...query, currentData: query.currentData && { pages } }}
        keyOf={thread => thread.id}
        renderItem={thread => <ThreadRow thread={thread} />}
        header={<NotificationsOff />}
        empty={
          <EmptyState
            glyph={MessageCircle}
            title={t('chat.threads.emptyTitle')}
            message={t('chat.threads.emptyMessage')}
            action={newMessage}
          />
        }
      />
    </Screen>
  );
}
