// Lays a conversation out as rows: what the server has, then what still waits,
// gathered into days and into runs by one sender.

import {
  MINUTE_MS,
  shownMessages,
  tickCount,
  type ChatHistory,
  type Message,
  type Rider,
} from '@softpedal/shared';
import { startOfDay } from '../../helpers/days';
import type { Failure } from '../../helpers/failure';
import { unsentMessages, withUnsentReaction } from '../../outbox/chatEntries';
import { hasType, type OutboxEntry } from '../../store/outbox';

export type Delivery = 'waiting' | 'refused' | 'stored' | 'delivered';

interface ShownMessage {
  message: Message;
  /** Null on someone else's message. */
  delivery: Delivery | null;
  refusal: Failure | null;
}

export interface ChatRow extends ShownMessage {
  opensDay: boolean;
  opensUnread: boolean;
  /** The sender's name stands above a run, and its time and ticks below. */
  opensRun: boolean;
  closesRun: boolean;
}

interface Conversation {
  channelId: string;
  history: ChatHistory;
  unsent: OutboxEntry[];
  me: Rider;
  /** How far the rider had read on opening it, if anything was new. */
  readSeq: number | null;
}

const RUN_GAP_MS = 15 * MINUTE_MS;

export function isUnsent(delivery: Delivery | null): boolean {
  return delivery === 'waiting' || delivery === 'refused';
}

const dayOf = ({ message }: ShownMessage): number => startOfDay(message.sentAt);

function isOneRun(older?: ShownMessage, newer?: ShownMessage): boolean {
  if (!older || !newer) return false;
  const gapMs =
    Date.parse(newer.message.sentAt) - Date.parse(older.message.sentAt);
  return (
    older.message.senderId === newer.message.senderId &&
    older.delivery === newer.delivery &&
    Math.abs(gapMs) < RUN_GAP_MS &&
    dayOf(older) === dayOf(newer)
  );
}

function storedAndUnsent({
  channelId,
  history,
  unsent,
  me,
}: Conversation): ShownMessage[] {
  const reactions = unsent.filter(hasType('setReaction'));
  const stored = shownMessages(history).map((message): ShownMessage => {
    const delivery = tickCount(message, history) === 2 ? 'delivered' : 'stored';
    return {
      message: withUnsentReaction(message, reactions, me.id),
      delivery: message.senderId === me.id ? delivery : null,
      refusal: null,
    };
  });
  const waiting = unsentMessages(unsent, channelId, me)
    // Its frame can come before the outbox has had its answer.
    .filter(({ message }) => !history.messages[message.id])
    .map((own): ShownMessage => ({
      ...own,
      delivery: own.refusal ? 'refused' : 'waiting',
    }));
  return [...waiting.reverse(), ...stored];
}

/** Newest first, as an inverted list takes them. */
export function chatRows(conversation: Conversation): ChatRow[] {
  const { readSeq } = conversation;
  const all = storedAndUnsent(conversation);
  const firstUnread = all
    .filter(said => !said.delivery && said.message.seq > (readSeq ?? Infinity))
    .at(-1);

  return all.map((said, index) => {
    const [newer, older] = [all[index - 1], all[index + 1]];
    return {
      ...said,
      opensDay: !older || dayOf(older) !== dayOf(said),
      opensUnread: said === firstUnread,
      opensRun: said === firstUnread || !isOneRun(older, said),
      closesRun: !isOneRun(said, newer),
    };
  });
}

/** The row of that message or, if it is not shown, of the next one. */
export function indexOfSeq(rows: ChatRow[], seq: number): number | null {
  const index = rows.map(row => row.message.seq >= seq).lastIndexOf(true);
  return index < 0 ? null : index;
}
