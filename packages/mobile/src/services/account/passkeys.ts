// Passkeys. Adding one and signing in each take two calls: the first gives the
// challenge, and the second brings the phone's answer to it.

import type { Page, Passkey, SignedIn } from '@softpedal/shared';
import type { WebAuthnJson } from '../../device/passkeys';
import { api } from '../api';

const REGISTER = { method: 'POST', url: '/auth/passkey/register' };
const ASSERT = { method: 'POST', url: '/auth/passkey/assert' };

export const {
  useListPasskeysQuery,
  useOfferPasskeyMutation,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
  useOfferPasskeySignInMutation,
  useSignInWithPasskeyMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listPasskeys: build.query<Page<Passkey>, void>({
      query: () => ({ url: '/me/passkeys' }),
      providesTags: ['passkeys'],
    }),
    offerPasskey: build.mutation<WebAuthnJson, void>({
      query: () => ({ ...REGISTER, data: {} }),
    }),
    addPasskey: build.mutation<
      Passkey,
      { credential: WebAuthnJson; name?: string }
    >({
      query: data => ({ ...REGISTER, data }),
      invalidatesTags: ['passkeys'],
    }),
    removePasskey: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/me/passkeys/${id}` }),
      invalidatesTags: ['passkeys'],
    }),
    offerPasskeySignIn: build.mutation<WebAuthnJson, void>({
      query: () => ({ ...ASSERT, data: {} }),
    }),
    signInWithPasskey: build.mutation<SignedIn, WebAuthnJson>({
      query: credential => ({ ...ASSERT, data: { credential } }),
    }),
  }),
});
