// Sample conversations for the app's tests.

import {
  asSinglePage,
  type CatchUp,
  type Channel,
  type Message,
} from '@softpedal/shared';
import { BARE_MESSAGE } from '../../../src/outbox/chatEntries';
import type { FakeServer } from '../fakeServer';
import { MAYA, NOW, serverFor } from '../testPhone';
import { sampleGroup } from './groups';
import { TOM } from './rides';

export const CHANNEL_ID = '00000000-0000-4000-8000-00000000c001';
export const CHANNEL_PATH = `/channels/${CHANNEL_ID}`;

/** A text from Tom. */
export function sampleMessage(
  seq: number,
  changes: Partial<Message> = {}
): Message {
  return {
    id: `00000000-0000-4000-8000-c${String(seq).padStart(11, '0')}`,
    channelId: CHANNEL_ID,
    seq,
    revision: seq,
    senderId: TOM.id,
    sender: TOM,
    type: 'text',
    body: `Message ${seq}`,
    ...BARE_MESSAGE,
    sentAt: new Date(NOW).toISOString(),
    ...changes,
  };
}

/** A group's channel in which Maya has read nothing. */
export function sampleChannel(messages: Message[] = []): Channel {
  const group = sampleGroup();
  return {
    id: CHANNEL_ID,
    kind: 'group',
    name: 'weekend-rides',
    groupId: group.id,
    groupName: group.name,
    rideId: null,
    peer: null,
    muted: false,
    lastMessage: messages.at(-1) ?? null,
    pinnedMessage: null,
    unreadCount: messages.length,
    lastSeq: messages.at(-1)?.seq ?? 0,
    readSeq: 0,
    receivedSeq: 0,
    deliveredSeq: 0,
    activeAt: new Date(NOW).toISOString(),
    memberIds: [MAYA.id, TOM.id],
  };
}

/** A server with that one channel. It holds these messages, oldest first. */
export function chatServer(messages: Message[] = []): FakeServer {
  const server = serverFor();
  const channel = sampleChannel(messages);
  let { lastSeq } = channel;
  server.on('GET /channels', asSinglePage([channel]));
  server.on(`GET ${CHANNEL_PATH}`, channel);
  server.on(`GET ${CHANNEL_PATH}/changes`, {
    ...asSinglePage([...messages].reverse()),
    checkpoint: { revision: lastSeq, blocks: '' },
    deliveredSeq: 0,
    startsOver: true,
  } satisfies CatchUp);
  server.on(`POST ${CHANNEL_PATH}/messages`, ({ body }) =>
    sampleMessage(++lastSeq, {
      ...(body as Partial<Message>),
      senderId: MAYA.id,
      sender: MAYA,
    })
  );
  server.on(`PUT ${CHANNEL_PATH}/read`, {});
  return server;
}
