// Sends a message of any kind to one conversation, by way of the outbox.

import {
  newMessage,
  type LatLng,
  type MediaKind,
  type Thread,
} from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { UnsentPreview } from '../../commands/chat';
import { useRuntime } from '../../context/RuntimeContext';
import type { TemporaryFile } from '../../device/media';
import { queueMessage } from '../../outbox/chatEntries';
import { queueMedia } from '../../outbox/queueMedia';
import { draftEdited, selectReplyToId } from '../../store/chat/chat';
import { useAttempt } from '../useAttempt';

type Content = { body?: string; preview?: UnsentPreview } & (
  | { type: 'text' }
  | { type: MediaKind; file: TemporaryFile }
  | ({ type: 'location' } & LatLng)
  | { type: 'rideInvite'; rideId: string }
);

export function useSendMessage(
  thread: Thread
): (content: Content) => Promise<boolean> {
  const runtime = useRuntime();
  const attempt = useAttempt();

  async function queue(content: Content): Promise<void> {
    const { device, outbox, store } = runtime;
    const channelId = thread.id;
    const envelope = {
      id: uuid(),
      replyToId: selectReplyToId(store.getState(), channelId),
      writtenAt: new Date(device.clock.now()).toISOString(),
    };
    store.dispatch(draftEdited({ channelId, replyToId: undefined }));

    const mediaId =
      'file' in content
        ? await queueMedia(runtime, content.file, { kind: content.type })
        : undefined;
    const message = newMessage.parse({ ...content, ...envelope, mediaId });
    await queueMessage(outbox, channelId, message, {
      preview: content.preview,
      newThread: thread.lastSeq === 0 ? thread : undefined,
    });
  }

  return content => attempt(queue(content));
}
