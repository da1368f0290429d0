// The operator's commands on accounts.

import { codeRequest, DAY_MS } from '@softpedal/shared';
import { z } from 'zod';
import type { OperatorContext } from '../../context';
import { fromNow } from '../../helpers/clock';
import { OperatorError } from '../../helpers/errors';
import { localDate } from '../../helpers/weeks';
import { deleteAccount } from '../../services/accounts/deletion';
import { inviteAddress } from '../../services/signIn/signUp';
import {
  restoreAccount,
  suspendAccount,
} from '../../services/accounts/suspension';
import { findUserId } from '../../services/accounts/users';
import { announceChange } from '../../services/announce';
import { grantPlus, withdrawPlus } from '../../services/plans/subscriptions';
import { readArgument, type Command } from './command';

const daysField = z.coerce.number().int().min(1).max(36_500);

function readEmail(typed: string): string {
  return readArgument(codeRequest.shape.email, typed, 'an e-mail address');
}

async function accountIdOf(
  context: OperatorContext,
  typed: string
): Promise<string> {
  const email = readEmail(typed);
  const userId = await findUserId(context, email);
  if (!userId) throw new OperatorError(`There is no account for ${email}.`);
  return userId;
}

export const ACCOUNT_COMMANDS: Command[] = [
  {
    usage: ['suspend', 'EMAIL'],
    about: 'Sign a rider out everywhere, and keep them out',
    async run(context, email) {
      await suspendAccount(context, await accountIdOf(context, email));
      return `Suspended ${email}. What they have posted stays.`;
    },
  },
  {
    usage: ['restore', 'EMAIL'],
    about: 'Let a suspended rider sign in again',
    async run(context, email) {
      await restoreAccount(context, await accountIdOf(context, email));
      return `${email} can sign in again.`;
    },
  },
  {
    usage: ['delete', 'EMAIL'],
    about: 'Delete an account for good, as if its rider had',
    async run(context, email) {
      const userId = await accountIdOf(context, email);
      await context.withServerContext(server => deleteAccount(server, userId));
      return `Deleted the account of ${email}.`;
    },
  },
  {
    usage: ['invite', 'EMAIL'],
    about: 'Let an address sign up although SIGN_UP is invite-only',
    async run(context, typed) {
      const email = readEmail(typed);
      if (await findUserId(context, email))
        return `${email} has an account already.`;
      await inviteAddress(context, email);
      return `${email} can sign up now. No mail was sent, so tell them.`;
    },
  },
  {
    usage: ['grant-plus', 'EMAIL', 'DAYS'],
    about: 'Give a rider Plus for that many days from now',
    async run(context, email, typedDays) {
      const days = readArgument(
        daysField,
        typedDays,
        'a number of days, from 1 to 36500'
      );
      const userId = await accountIdOf(context, email);
      const until = fromNow(context.clock, days * DAY_MS);
      await grantPlus(context, userId, until);
      await announceChange(context, [userId], 'account');
      return `${email} has Plus until ${localDate(until, 'UTC')}.`;
    },
  },
  {
    usage: ['withdraw-plus', 'EMAIL'],
    about: 'Take back the Plus that you gave',
    async run(context, email) {
      const userId = await accountIdOf(context, email);
      await withdrawPlus(context, userId);
      await announceChange(context, [userId], 'account');
      return `Withdrew Plus from ${email}. Any that they pay for runs on.`;
    },
  },
];
