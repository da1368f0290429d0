// The rider's own account and settings. Changes to them go through the outbox.

import { MINUTE_MS, type Settings, type User } from '@softpedal/shared';
import { api } from '../api';

export const meApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['account'],
    }),
    getSettings: build.query<Settings, void>({
      query: () => ({ url: '/me/settings' }),
      providesTags: ['account'],
    }),
    deleteMe: build.mutation<void, void>({
      // Years of tracks and photos take a while to erase.
      query: () => ({ method: 'DELETE', url: '/me', timeout: 2 * MINUTE_MS }),
    }),
  }),
});
