// A conversation: a group's channel, that of a ride, or a direct one.

import type { ReactElement } from 'react';
import Conversation from '../../components/chat/Conversation';
import ConversationTitle from '../../components/chat/ConversationTitle';
import MuteButton from '../../components/chat/MuteButton';
import LoadedScreen from '../../components/layout/LoadedScreen';
import Screen from '../../components/layout/Screen';
import { useThread } from '../../hooks/chat/useThread';
import type { ScreenProps } from '../../navigation/types';

export default function ConversationScreen({
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const query = useThread(route.params);
  return (
    <LoadedScreen query={query}>
      {thread => (
        <Screen
          scrolls={false}
          title={
            <ConversationTitle
              thread={thread}
              memberCount={query.memberCount}
            />
          }
          actions={<MuteButton id={thread.id} muted={thread.muted} />}
        >
          <Conversation key={thread.id} thread={thread} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
