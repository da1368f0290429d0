// How far the rider has ridden, week by week.

import type { Progress } from '@softpedal/shared';
import { api } from './api';

const progressApi = api.injectEndpoints({
  endpoints: build => ({
    getProgress: build.query<Progress, void>({
      query: () => ({ url: '/me/progress', offlineCopy: 'progress' }),
      providesTags: ['account', 'tracks'],
    }),
  }),
});

export const { useGetProgressQuery } = progressApi;
