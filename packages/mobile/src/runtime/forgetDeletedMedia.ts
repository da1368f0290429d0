// Takes a photo or voice note off the phone when it is deleted, by itself or
// with its message, post or ride.

import { mediaPath, type Media, type Page } from '@softpedal/shared';
import type { Client } from '../outbox/client';
import { discardRideMedia } from '../outbox/queueMedia';
import { postsApi } from '../services/groups/posts';
import { mediaApi, mediaCopyName } from '../services/media';
import { removeMediaFiles } from '../services/mediaFiles';
import { ridesApi } from '../services/rides/rides';
import { readCopy } from '../services/transport/offlineCopies';
import { selectHistories } from '../store/chat/conversations';
import type { RootState } from '../store/reducer';

const photoOf = (state: RootState): string | null =>
  state.account.user?.photoUrl ?? null;

function lostByMessages(before: RootState, after: RootState): string[] {
  return Object.entries(selectHistories(before)).flatMap(
    ([channelId, held]) => {
      const messages = selectHistories(after)[channelId]?.messages;
      if (!messages || messages === held.messages) return [];
      return Object.values(held.messages).flatMap(({ id, mediaId }) =>
        mediaId && messages[id]?.mediaId === null ? mediaId : []
      );
    }
  );
}

export function forgetDeletedMedia(client: Client): void {
  const { device, listen } = client;
  const forget = (mediaIds: string[]): Promise<void> =>
    removeMediaFiles(
      device.files,
      mediaIds.map(id => mediaPath(id))
    );

  listen({
    matcher: mediaApi.endpoints.deleteMedia.matchFulfilled,
    effect: ({ meta }) => forget([meta.arg.originalArgs]),
  });
  listen({
    matcher: postsApi.endpoints.deletePost.matchFulfilled,
    async effect({ meta }) {
      const { mediaIds, rideId } = meta.arg.originalArgs;
      // A shared ride's photos belong to the ride.
      if (!rideId) await forget(mediaIds);
    },
  });
  listen({
    matcher: ridesApi.endpoints.deleteRide.matchFulfilled,
    async effect({ meta }) {
      const rideId = meta.arg.originalArgs;
      discardRideMedia(client, rideId);
      const copy = await readCopy(device, mediaCopyName(rideId));
      if (copy) await forget((copy as Page<Media>).items.map(({ id }) => id));
    },
  });
  listen({
    predicate: (_action, after, before) =>
      selectHistories(after) !== selectHistories(before),
    effect: (_action, { getOriginalState, getState }) =>
      forget(lostByMessages(getOriginalState(), getState())),
  });
  listen({
    predicate: (_action, after, before) => photoOf(after) !== photoOf(before),
    async effect(_action, { getOriginalState }) {
      const formerPhoto = photoOf(getOriginalState());
      if (formerPhoto) await removeMediaFiles(device.files, [formerPhoto]);
    },
  });
}
