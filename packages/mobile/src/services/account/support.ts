// A message to whoever runs the server.

import type { SupportRequest } from '@softpedal/shared';
import { api } from '../api';

export const { useWriteToSupportMutation } = api.injectEndpoints({
  endpoints: build => ({
    writeToSupport: build.mutation<void, SupportRequest>({
      query: data => ({ method: 'POST', url: '/support', data }),
    }),
  }),
});
