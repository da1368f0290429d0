// Posts to a group's feed, as outbox entries.

import { newPost, type NewPost } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { feedPath } from '../services/posts';
import {
  QUEUE_OF,
  selectUnsentEntries,
  type OutboxEntry,
} from '../store/outbox';
import type { Client } from './client';

/** The one part of a post that is typed. */
export const captionForm = z.object({ caption: newPost.shape.caption });

export interface WaitingPost extends NewPost {
  /** The post's own entry, and those that it waits for, if they were refused. */
  refused: OutboxEntry[];
}

/** The server must know the ride, and any new zone that hides a part of it. */
function neededToShare(unsent: OutboxEntry[], rideId: string): string[] {
  return unsent
    .filter(
      entry =>
        entry.changesPrivacy ||
        (entry.rideId === rideId && QUEUE_OF[entry.kind] === 'rideEvents')
    )
    .map(({ id }) => id);
}

export function queuePost(
  { store, outbox }: Client,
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

/** Newest first, like the feed. */
export function waitingPosts(
  unsent: OutboxEntry[],
  groupId: string
): WaitingPost[] {
  const refused = unsent.filter(({ state }) => state === 'failed');
  return unsent
    .filter(({ url }) => url === feedPath(groupId))
    .map(post => ({
      ...(post.body as NewPost),
      refused: refused.filter(
        ({ id }) => id === post.id || post.waitsFor?.includes(id)
      ),
    }))
    .reverse();
}

/** A ride's photos belong to the ride, so they go on uploading. */
export function discardPost({ outbox }: Client, post: WaitingPost): void {
  outbox.discard(post.id);
  if (!post.rideId) post.mediaIds.forEach(id => outbox.discard(id));
}
