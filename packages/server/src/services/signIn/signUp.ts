// Who may make an account.

import { OVER_STATES, rideLinkTokenIn } from '@softpedal/shared';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import { previewInvite } from '../groups/membership/invites';
import { findLinkedRide } from '../links/linkedRide';
import { rideOver } from '../rides/access';

/** Lets an address sign up once with no invitation from a rider. */
export async function inviteAddress(
  { db }: Pick<Context, 'db'>,
  email: string
): Promise<void> {
  await db
    .insertInto('invitedAddresses')
    .values({ email })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

async function checkInvitation(context: Context, typed: string): Promise<void> {
  const token = rideLinkTokenIn(typed);
  if (token) {
    const { state } = await findLinkedRide(context, token);
    if (OVER_STATES.includes(state)) throw rideOver();
  } else {
    await previewInvite(context, typed);
  }
}

/** Throws if sign-up is by invitation and this newcomer has none that works. */
export async function admitNewcomer(
  context: Context,
  email: string,
  invitation: string
): Promise<void> {
  const wasInvited = await context.db
    .deleteFrom('invitedAddresses')
    .where('email', '=', email)
    .returning('email')
    .executeTakeFirst();
  if (wasInvited || context.settings.SIGN_UP === 'open') return;
  if (!invitation) {
    throw new ApiError('invitation_needed', 'Sign-up is by invitation only.');
  }
  await checkInvitation(context, invitation);
}
