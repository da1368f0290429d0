// The words for a conversation, its last message and the day of a message.

import {
  DAY_MS,
  shorten,
  type MessagePreview,
  type Thread,
} from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { joinFacts } from './facts';
import type { Format } from './format';
import { firstName } from './names';

const PREVIEW_CHARACTERS = 120;
const NEEDS_YEAR_DAYS = 180;

export function threadTitle({ kind, name }: Thread): string {
  return kind === 'group' ? `# ${name}` : name;
}

/** `unsentReadSeq` is reading that the server has not heard of yet. */
export function unreadIn(thread: Thread, unsentReadSeq: number): number {
  const hasReadAll = unsentReadSeq >= (thread.lastMessage?.seq ?? 0);
  return hasReadAll ? 0 : thread.unreadCount;
}

export function oneLine(text: string): string {
  return shorten(text.trim().replace(/\s+/g, ' '), PREVIEW_CHARACTERS);
}

/** What a message holds, in one line. */
export function messageSummary(
  t: TFunction,
  { body, deleted, type }: MessagePreview
): string {
  if (deleted) return t('chat.gone.text');
  return joinFacts([type !== 'text' && t(`chat.kinds.${type}`), oneLine(body)]);
}

export function senderName(t: TFunction, { sender }: MessagePreview): string {
  return sender?.displayName ?? t('chat.formerRider');
}

export function previewText(
  t: TFunction,
  { kind, lastMessage }: Thread,
  myId: string
): string {
  if (!lastMessage) return t('chat.threads.noMessages');
  const { deleted, sender } = lastMessage;
  const text = messageSummary(t, lastMessage);
  if (deleted) return text;
  if (sender?.id === myId) return t('chat.threads.fromMe', { text });
  if (!sender || kind === 'direct') return text;
  const name = firstName(sender.displayName);
  return t('chat.threads.fromRider', { name, text });
}

/** By the phone's calendar. */
export function startOfDay(moment: string | number): number {
  return new Date(moment).setHours(0, 0, 0, 0);
}

/** Rounding covers the days on which the clocks change. */
function daysAgo(moment: string, today: number): number {
  return Math.round((today - startOfDay(moment)) / DAY_MS);
}

/** "Today", "Yesterday" or "Sat 9 Jan". */
export function dayText(
  t: TFunction,
  format: Format,
  moment: string,
  today: number
): string {
  const days = daysAgo(moment, today);
  if (days <= 0) return t('chat.today');
  if (days === 1) return t('chat.yesterday');
  return days > NEEDS_YEAR_DAYS ? format.date(moment) : format.day(moment);
}

/** The time if it was today, and otherwise the day. */
export function whenText(
  t: TFunction,
  format: Format,
  moment: string,
  today: number
): string {
  return daysAgo(moment, today) <= 0
    ? format.time(moment)
    : dayText(t, format, moment, today);
}
