// Signing in with a mailed code, which is also how an account is made.

import type { SignedIn, VerifyRequest } from '@softpedal/shared';
import type { Context } from '../../context';
import { startSession } from './sessions';
import { checkCode, redeemCode } from './signInCodes';
import { admitNewcomer } from './signUp';
import { findOrCreateUser, findUserId } from '../accounts/users';

export async function signInWithCode(
  context: Context,
  { code, invitation = '', ...account }: VerifyRequest,
  network: string
): Promise<SignedIn> {
  const { email } = account;
  // First, so that only its owner learns whether an address has an account.
  await checkCode(context, { email, code }, network);
  if (!(await findUserId(context, email))) {
    await admitNewcomer(context, email, invitation);
  }
  await redeemCode(context, email, network);
  return startSession(context, await findOrCreateUser(context, account));
}
