// Deleting an account from a browser: first the address, then the mailed code,
// and one more question if the rider has an SOS on.

import {
  codeRequest,
  LINKS,
  verifyRequest,
  type ErrorCode,
} from '@softpedal/shared';
import { Router, urlencoded, type Request } from 'express';
import { z, ZodError } from 'zod';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import DeletionPage, { type DeletionStep } from '../../pages/DeletionPage';
import { pageLanguage, sendPage } from '../../pages/sendPage';
import { deleteAccount } from '../../services/accounts/deletion';
import {
  checkCode,
  redeemCode,
  sendCode,
} from '../../services/signIn/signInCodes';
import { findUserId } from '../../services/accounts/users';
import { openAlerts } from '../../services/sos/sosAlerts';
import { networkOf } from './network';

type Problem = DeletionStep['problem'];

const PROBLEMS: Partial<Record<ErrorCode, Problem>> = {
  wrong_code: 'code',
  rate_limited: 'tooManyTries',
  mail_unavailable: 'mail',
};

const typedForm = z.object({
  email: z.string(),
  code: z.string().optional(),
  endsSos: z.literal('yes').optional(),
});

function problemIn(error: unknown, field: 'email' | 'code'): Problem {
  if (error instanceof ZodError) return field;
  const problem = error instanceof ApiError && PROBLEMS[error.code];
  if (!problem) throw error;
  return problem;
}

async function takeEmail(
  context: Context,
  request: Request,
  email: string
): Promise<DeletionStep> {
  try {
    const asked = codeRequest.parse({
      email,
      language: pageLanguage(request),
    });
    await sendCode(context, asked, networkOf(request), 'deletion');
    return { stage: 'askCode', email };
  } catch (error) {
    return { stage: 'askEmail', email, problem: problemIn(error, 'email') };
  }
}

async function takeCode(
  context: Context,
  network: string,
  { email, code, endsSos }: z.infer<typeof typedForm>
): Promise<DeletionStep> {
  try {
    const guess = verifyRequest.parse({ email, code });
    await checkCode(context, guess, network);
    const userId = await findUserId(context, guess.email);
    const alerts = userId ? await openAlerts(context, userId) : [];
    if (alerts.length > 0 && !endsSos)
      return { stage: 'askAboutSos', email, code };
    await redeemCode(context, guess.email, network);
    if (userId) await deleteAccount(context, userId);
    return { stage: 'deleted', email };
  } catch (error) {
    return { stage: 'askCode', email, problem: problemIn(error, 'code') };
  }
}

export function deletionPageRoutes(context: Context): Router {
  const router = Router();
  const { path } = LINKS.deleteAccount;

  router.get(path, (request, response) => {
    sendPage(context, response, <DeletionPage stage="askEmail" email="" />);
  });

  router.post(path, urlencoded(), async (request, response) => {
    const form = typedForm.parse(request.body);
    const step = form.code
      ? await takeCode(context, networkOf(request), form)
      : await takeEmail(context, request, form.email);
    sendPage(context, response, <DeletionPage {...step} />);
  });

  return router;
}
