// The rider's own account and settings. Changes to them go through the outbox.

import type { Settings, User } from '@softpedal/shared';
import { api } from './api';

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
  }),
});
