// The words for a conversation and its last message.

import { shorten, type MessagePreview, type Thread } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { joinFacts } from './facts';
import { firstName } from './names';

const PREVIEW_CHARACTERS = 120;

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
