// Posts to a group's feed, as outbox entries.

import type { NewPost } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { Online } from '../runtime/startRuntime';
import { selectUnsentEntries, type OutboxEntry } from '../store/outbox';

const feedPath = (groupId: string): string => `/groups/${groupId}/posts`;

/** The server must know the ride, and any new zone that hides a part of it. */
function neededToShare(unsent: OutboxEntry[], rideId: string): string[] {
  return unsent
    .filter(
      entry =>
        entry.changesPrivacy ||
        (entry.rideId === rideId && ['start', 'finish'].includes(entry.kind))
    )
    .map(({ id }) => id);
}

export function queuePost(
  { store, outbox }: Online,
  groupId: string,
  post: Omit<NewPost, 'id'>
): Promise<void> {
  const id = uuid();
  const unsent = selectUnsentEntries(store.getState());
  return outbox.add({
    id,
    kind: 'post',
    method: 'POST',
    url: feedPath(groupId),
    body: { ...post, id },
    waitsFor: [
      ...post.mediaIds,
      ...(post.rideId ? neededToShare(unsent, post.rideId) : []),
    ],
    refreshes: ['posts'],
  });
}
