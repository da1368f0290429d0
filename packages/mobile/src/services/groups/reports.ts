// Reports of abuse.

import type { NewReport, AbuseReport } from '@softpedal/shared';
import { api } from '../api';

export const { useSendReportMutation } = api.injectEndpoints({
  endpoints: build => ({
    sendReport: build.mutation<AbuseReport, NewReport>({
      query: data => ({ method: 'POST', url: '/reports', data }),
    }),
  }),
});
