// Sends a message of any kind to one conversation, by way of the outbox.

import { newMessage, type LatLng, type MediaKind } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { UnsentPreview } from '../../commands/chat';
import { useRuntime } from '../../context/RuntimeContext';
import type { TemporaryFile } from '../../device/media';
import { queueMessage } from '../../outbox/chatEntries';
import { queueMedia } from '../../outbox/queueMedia';
import { useAttempt } from '../useAttempt';

type Content = { body?: string; preview?: UnsentPreview } & (
  | { type: 'text' }
  | { type: MediaKind; file: TemporaryFile }
  | ({ type: 'location' } & LatLng)
  | { type: 'rideInvite'; rideId: string }
);

export function useSendMessage(
  channelId: string
): (content: Content) => Promise<boolean> {
  const runtime = useRuntime();
  const attempt = useAttempt();

  async function queue(content: Content): Promise<void> {
    const mediaId =
      'file' in content
        ? await queueMedia(runtime, content.file, { kind: content.type })
        : undefined;
    const message = newMessage.parse({ ...content, id: uuid(), mediaId });
    await queueMessage(runtime.outbox, channelId, message, content.preview);
  }

  return content => attempt(queue(content));
}
