// Conversations and messages for tests, made through the API.

import { randomUUID } from 'node:crypto';
import type {
  CatchUp,
  Channel,
  Checkpoint,
  Group,
  Message,
  NewMessage,
  Thread,
} from '@softpedal/shared';
import type { Test } from 'supertest';
import type { StandInServer } from '../standInServer';
import { newGroup } from './groups';
import { newRider, type TestRider } from './riders';

interface HasId {
  id: string;
}

export interface ChatClub {
  group: Group;
  channel: Thread;
  /** The admin. */
  ana: TestRider;
  ben: TestRider;
  cat: TestRider;
}

export async function channelsOf(
  rider: TestRider,
  group: HasId
): Promise<Thread[]> {
  const path = `/groups/${group.id}/channels`;
  return (await rider.api.get(path).expect(200)).body.items;
}

/** A group of three new riders, and its first channel. */
export async function newChatClub(server: StandInServer): Promise<ChatClub> {
  const ana = await newRider(server, 'Ana');
  const ben = await newRider(server, 'Ben');
  const cat = await newRider(server, 'Cat');
  const group = await newGroup(ana, [ben, cat]);
  const [channel] = await channelsOf(ana, group);
  if (!channel) throw new Error('A new group should have a channel.');
  return { group, channel, ana, ben, cat };
}

export async function openDirect(
  rider: TestRider,
  other: HasId
): Promise<Channel> {
  const opened = rider.api.post('/channels/direct').send({ userId: other.id });
  return (await opened.expect(200)).body;
}

export async function openRideChat(
  rider: TestRider,
  ride: HasId
): Promise<Channel> {
  return (await rider.api.post(`/rides/${ride.id}/channel`).expect(200)).body;
}

/** `content` is a text, or the fields of any kind of message. */
export function postMessage(
  rider: TestRider,
  channel: HasId,
  content: string | Partial<NewMessage> = 'Hello'
): Test {
  const fields = typeof content === 'string' ? { body: content } : content;
  return rider.api
    .post(`/channels/${channel.id}/messages`)
    .send({ id: randomUUID(), type: 'text', ...fields });
}

export async function say(
  ...message: Parameters<typeof postMessage>
): Promise<Message> {
  return (await postMessage(...message).expect(201)).body;
}

export function react(rider: TestRider, message: HasId, emoji = '👍'): Test {
  return rider.api.put(`/messages/${message.id}/reaction`).send({ emoji });
}

export async function confirmDelivery(
  rider: TestRider,
  ...messages: Pick<Message, 'channelId' | 'seq'>[]
): Promise<void> {
  const receipts = messages.map(({ channelId, seq }) => ({ channelId, seq }));
  await rider.api.post('/channels/delivered').send({ receipts }).expect(204);
}

export async function readUpTo(
  rider: TestRider,
  { channelId, seq }: Message
): Promise<void> {
  await rider.api.put(`/channels/${channelId}/read`).send({ seq }).expect(204);
}

export async function mute(
  rider: TestRider,
  channel: HasId,
  muted = true
): Promise<void> {
  await rider.api
    .put(`/channels/${channel.id}/mute`)
    .send({ muted })
    .expect(200);
}

/** The newest page, newest first. */
export async function messagesIn(
  rider: TestRider,
  channel: HasId
): Promise<Message[]> {
  const path = `/channels/${channel.id}/messages`;
  return (await rider.api.get(path).expect(200)).body.items;
}

export async function catchUpOn(
  rider: TestRider,
  channel: HasId,
  checkpoint?: Checkpoint | null
): Promise<CatchUp> {
  const asked = rider.api.get(`/channels/${channel.id}/changes`);
  return (await asked.query(checkpoint ?? {}).expect(200)).body;
}

export async function threadsOf(rider: TestRider): Promise<Thread[]> {
  return (await rider.api.get('/channels').expect(200)).body.items;
}
