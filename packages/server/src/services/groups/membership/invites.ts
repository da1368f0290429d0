// A group's one invite code: making it, replacing it and looking it up.

import { randomInt } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFE_MS,
  inviteCodeIn,
  type Group,
  type InvitePreview,
} from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { fromNow } from '../../../helpers/clock';
import { ApiError } from '../../../helpers/errors';
import { lockGroup, requireAdmin } from '../access';
import { announceToGroup } from '../announceToGroup';
import { getGroup, memberCount } from '../readGroups';

function randomCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]
  ).join('');
}

export async function issueInvite(
  { db, clock }: Context,
  groupId: string
): Promise<void> {
  const invite = {
    code: randomCode(),
    expiresAt: fromNow(clock, INVITE_LIFE_MS),
  };
  await db
    .insertInto('groupInvites')
    .values({ groupId, ...invite })
    .onConflict(conflict => conflict.column('groupId').doUpdateSet(invite))
    .execute();
}

export async function resetInvite(
  context: Context,
  userId: string,
  groupId: string
): Promise<Group> {
  await inTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    await requireAdmin(transaction, userId, groupId);
    await issueInvite(transaction, groupId);
  });
  await announceToGroup(context, groupId, 'groups');
  return getGroup(context, userId, groupId);
}

export async function previewInvite(
  { db, clock }: Context,
  typed: string
): Promise<InvitePreview> {
  const invite = await db
    .selectFrom('groupInvites')
    .innerJoin('groups', 'groups.id', 'groupInvites.groupId')
    .select(['groupId', 'name', 'description', 'timeZone', 'expiresAt'])
    .select(['code as inviteCode', memberCount.as('memberCount')])
    .where('code', '=', inviteCodeIn(typed))
    .executeTakeFirst();
  if (!invite) {
    throw new ApiError(
      'invite_unknown',
      'That invite is mistyped or was reset.'
    );
  }
  if (invite.expiresAt <= clock.now()) {
    throw new ApiError('invite_expired', 'That invite has expired.');
  }
  return { ...invite, expiresAt: invite.expiresAt.toISOString() };
}
