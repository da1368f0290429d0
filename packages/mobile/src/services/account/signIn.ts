// Signing in by e-mail code.

import type { CodeRequest, SignedIn, VerifyRequest } from '@softpedal/shared';
import { api } from '../api';

export const { useSendCodeMutation, useVerifyCodeMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      sendCode: build.mutation<void, CodeRequest>({
        query: data => ({ method: 'POST', url: '/auth/code', data }),
      }),
      verifyCode: build.mutation<SignedIn, VerifyRequest>({
        query: data => ({ method: 'POST', url: '/auth/verify', data }),
      }),
    }),
  });
