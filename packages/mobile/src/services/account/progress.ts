// How far the rider has ridden, week by week.

import type { WeeklyProgress } from '@softpedal/shared';
import { api } from '../api';

const progressApi = api.injectEndpoints({
  endpoints: build => ({
    /** Takes today's date in any form, so that a new day asks again. */
    getProgress: build.query<WeeklyProgress, string>({
      query: () => ({ url: '/me/progress', offlineCopy: 'progress' }),
      providesTags: ['account', 'tracks'],
    }),
  }),
});

export const { useGetProgressQuery } = progressApi;
