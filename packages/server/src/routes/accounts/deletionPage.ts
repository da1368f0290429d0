// Deleting an account from a browser: first the address, then the mailed code.

import { codeRequest, verifyRequest, type ErrorCode } from '@softpedal/shared';
import { Router, urlencoded, type Request } from 'express';
import { z, ZodError } from 'zod';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import {
  renderAccountDeletionPage,
  type DeletionStep,
} from '../../pages/accountDeletion';
import { browserLanguage } from '../../pages/page';
import { deleteAccount } from '../../services/accounts/deletion';
import { sendCode, signInWithCode } from '../../services/accounts/signInCodes';
import { supportAddress } from '../../services/accounts/support';

type Problem = DeletionStep['problem'];

const PROBLEMS: Partial<Record<ErrorCode, Problem>> = {
  wrong_code: 'code',
  rate_limited: 'tooManyTries',
  mail_unavailable: 'mail',
};

const typedForm = z.object({ email: z.string(), code: z.string().optional() });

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
      language: browserLanguage(request),
    });
    await sendCode(context, asked, request.ip ?? '');
    return { stage: 'askCode', email };
  } catch (error) {
    return { stage: 'askEmail', email, problem: problemIn(error, 'email') };
  }
}

async function takeCode(
  context: Context,
  email: string,
  code: string
): Promise<DeletionStep> {
  try {
    const { user } = await signInWithCode(
      context,
      verifyRequest.parse({ email, code })
    );
    await deleteAccount(context, user.id);
    return { stage: 'deleted', email };
  } catch (error) {
    return { stage: 'askCode', email, problem: problemIn(error, 'code') };
  }
}

export function deletionPageRoutes(context: Context): Router {
  const router = Router();
  const render = (request: Request, step: DeletionStep): string =>
    renderAccountDeletionPage(
      step,
      browserLanguage(request),
      supportAddress(context.settings)
    );

  router.get('/delete-account', (request, response) => {
    response.send(render(request, { stage: 'askEmail', email: '' }));
  });

  router.post('/delete-account', urlencoded(), async (request, response) => {
    const { email, code } = typedForm.parse(request.body);
    const step = code
      ? await takeCode(context, email, code)
      : await takeEmail(context, request, email);
    response.send(render(request, step));
  });

  return router;
}
