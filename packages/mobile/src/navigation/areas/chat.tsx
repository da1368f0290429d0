// Chat's screens.

import type { Thread } from '@softpedal/shared';
import ConversationScreen from '../../screens/chat/ConversationScreen';
import NewMessageScreen from '../../screens/chat/NewMessageScreen';
import SendInviteScreen from '../../screens/chat/SendInviteScreen';
import SendLocationScreen from '../../screens/chat/SendLocationScreen';
import type { ConversationTarget } from '../../services/chat';
import { Stack } from '../stack';

export type ChatParams = {
  Conversation: ConversationTarget;
  NewMessage: undefined;
  SendInvite: { thread: Thread };
  SendLocation: { thread: Thread };
};

export const chatScreens = (
  <>
    <Stack.Screen name="Conversation" component={ConversationScreen} />
    <Stack.Screen name="NewMessage" component={NewMessageScreen} />
    <Stack.Screen name="SendInvite" component={SendInviteScreen} />
    <Stack.Screen name="SendLocation" component={SendLocationScreen} />
  </>
);
