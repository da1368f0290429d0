// Posts to a group's feed, as outbox entries.

import { newPost, type NewPost } from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { changesPrivacy, queueOf } from '../commands';
import { rideQueue } from '../commands/rides';
import {
  hasType,
  selectUnsentEntries,
  type OutboxEntry,
} from '../store/outbox';
import { refusalsOf } from '../store/unsent';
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
      ({ command }) =>
        changesPrivacy(command) || queueOf(command) === rideQueue({ rideId })
    )
    .map(({ id }) => id);
}

export function queuePost(
  { store, outbox }: Client,
  groupId: string,
  post: Omit<NewPost, 'id'>
): Promise<void> {
  const unsent = selectUnsentEntries(store.getState());
  return outbox.add(
    { type: 'createPost', groupId, post: { ...post, id: uuid() } },
    { waitsFor: post.rideId ? neededToShare(unsent, post.rideId) : [] }
  );
}

/** Newest first, like the feed. */
export function waitingPosts(
  unsent: OutboxEntry[],
  groupId: string
): WaitingPost[] {
  return unsent
    .filter(hasType('createPost'))
    .filter(({ command }) => command.groupId === groupId)
    .map(entry => ({
      ...entry.command.post,
      refused: refusalsOf(entry, unsent),
    }))
    .reverse();
}
