// A group's channels, and what its admins do with them.

import {
  MAX_GROUP_CHANNELS,
  type Channel,
  type NewChannel,
  type Thread,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { ApiError, idTaken } from '../../helpers/errors';
import { lockGroup, requireAdmin, requireMember } from '../groups/access';
import { announceToGroup } from '../groups/announceToGroup';
import { requireChannel, type ChannelRow } from './access';
import { getChannel } from './threads';
import { describeThreads } from './threadView';

function channelsOf({ db }: Context, groupId: string): Promise<ChannelRow[]> {
  return db
    .selectFrom('channels')
    .selectAll()
    .where('groupId', '=', groupId)
    .orderBy('position')
    .execute();
}

/** Admins' changes take turns, so two deletions cannot empty the group. */
async function changeAsAdmin(
  context: Context,
  userId: string,
  groupId: string,
  change: (context: Context, channels: ChannelRow[]) => Promise<unknown>
): Promise<void> {
  await inTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    await requireAdmin(transaction, userId, groupId);
    await change(transaction, await channelsOf(transaction, groupId));
  });
  await announceToGroup(context, groupId, 'threads');
}

async function groupIdOf(
  context: Context,
  userId: string,
  channelId: string
): Promise<string> {
  const { groupId } = await requireChannel(context, userId, channelId);
  if (groupId) return groupId;
  throw new ApiError('forbidden', "Only a group's channels can be changed.");
}

export async function listGroupChannels(
  context: Context,
  userId: string,
  groupId: string
): Promise<Thread[]> {
  await requireMember(context, userId, groupId);
  return describeThreads(context, userId, await channelsOf(context, groupId));
}

export async function createChannel(
  context: Context,
  userId: string,
  groupId: string,
  { id, name }: NewChannel
): Promise<Channel> {
  await changeAsAdmin(context, userId, groupId, async ({ db }, channels) => {
    if (channels.some(channel => channel.id === id)) return;
    if (channels.length >= MAX_GROUP_CHANNELS) {
      throw new ApiError(
        'too_many_channels',
        `A group can have ${MAX_GROUP_CHANNELS} channels.`,
        { limit: MAX_GROUP_CHANNELS }
      );
    }
    const position = (channels.at(-1)?.position ?? 0) + 1;
    await db
      .insertInto('channels')
      .values({ id, kind: 'group', name, groupId, position })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => idTaken('channel'));
  });
  return getChannel(context, userId, id);
}

export async function renameChannel(
  context: Context,
  userId: string,
  channelId: string,
  name: string
): Promise<Channel> {
  const groupId = await groupIdOf(context, userId, channelId);
  await changeAsAdmin(context, userId, groupId, ({ db }) =>
    db
      .updateTable('channels')
      .set({ name })
      .where('id', '=', channelId)
      .execute()
  );
  return getChannel(context, userId, channelId);
}

export async function reorderChannels(
  context: Context,
  userId: string,
  groupId: string,
  channelIds: string[]
): Promise<Thread[]> {
  await changeAsAdmin(context, userId, groupId, ({ db }, channels) => {
    const order = [...channelIds, ...channels.map(channel => channel.id)];
    return db
      .updateTable('channels')
      .set({ position: sql`array_position(${order}, id)` })
      .where('groupId', '=', groupId)
      .execute();
  });
  return listGroupChannels(context, userId, groupId);
}

export async function deleteChannel(
  context: Context,
  userId: string,
  channelId: string
): Promise<void> {
  const groupId = await groupIdOf(context, userId, channelId);
  await changeAsAdmin(context, userId, groupId, ({ db }, channels) => {
    if (channels.every(channel => channel.id === channelId)) {
      throw new ApiError('last_channel', 'A group keeps at least one channel.');
    }
    return db.deleteFrom('channels').where('id', '=', channelId).execute();
  });
}
