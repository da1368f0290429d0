// The rider's emergency contacts. Changes to them go through the outbox.

import type { EmergencyContact, Page } from '@softpedal/shared';
import { api } from '../api';

export const contactsApi = api.injectEndpoints({
  endpoints: build => ({
    listContacts: build.query<Page<EmergencyContact>, void>({
      query: () => ({ url: '/contacts' }),
      providesTags: ['contacts'],
    }),
  }),
});

export const { useListContactsQuery } = contactsApi;
