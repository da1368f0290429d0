// Reports of a message, a post or a rider.

import type { NewReport, Report } from '@softpedal/shared';
import { api } from './api';

export const { useSendReportMutation } = api.injectEndpoints({
  endpoints: build => ({
    sendReport: build.mutation<Report, NewReport>({
      query: data => ({ method: 'POST', url: '/reports', data }),
    }),
  }),
});
