// The commands for an SOS, security zones and emergency contacts.

import type { NewContact, NewZone, Sos } from '@softpedal/shared';
import { defineCommand, type CommandDefinition } from './definition';

interface SosPress {
  rideId: string;
  at: string;
}

/**
 * The rider's latest press replaces an unsent one on the same ride. So nothing
 * holds up a new SOS, and one that was taken back alarms nobody hours later.
 */
const SOS_PRESS = {
  queue: ({ rideId }) => `sos:${rideId}`,
  refreshes: () => ['sos', 'rides'],
  replacesUnsent: true,
  isUrgent: true,
} satisfies Partial<CommandDefinition<SosPress>>;

const ZONE_CHANGE = {
  queue: () => 'zones',
  shownAs: () => 'zone',
  refreshes: () => ['zones'],
  changesPrivacy: () => true,
} satisfies Partial<CommandDefinition<object>>;

const CONTACT_CHANGE = {
  queue: () => 'contacts',
  shownAs: () => 'contact',
  refreshes: () => ['contacts', 'sos'],
} satisfies Partial<CommandDefinition<object>>;

export const safetyCommands = {
  raiseSos: defineCommand<SosPress, Sos>({
    ...SOS_PRESS,
    request: ({ rideId, at }) => ({
      method: 'POST',
      url: `/rides/${rideId}/sos`,
      body: { at },
    }),
    shownAs: () => 'sos',
    waitsFor: ({ rideId }) => [rideId],
    neverGivesUp: true,
  }),

  clearSos: defineCommand<SosPress, Sos>({
    ...SOS_PRESS,
    request: ({ rideId, at }) => ({
      method: 'POST',
      url: `/rides/${rideId}/sos/clear`,
      body: { at },
    }),
    shownAs: () => 'sosCleared',
    needlessAfter: ['not_found'],
  }),

  addZone: defineCommand<{ zone: NewZone }>({
    ...ZONE_CHANGE,
    request: ({ zone }) => ({ method: 'POST', url: '/zones', body: zone }),
  }),

  removeZone: defineCommand<{ zoneId: string }>({
    ...ZONE_CHANGE,
    request: ({ zoneId }) => ({ method: 'DELETE', url: `/zones/${zoneId}` }),
  }),

  addContact: defineCommand<{ contact: NewContact }>({
    ...CONTACT_CHANGE,
    request: ({ contact }) => ({
      method: 'POST',
      url: '/contacts',
      body: contact,
    }),
  }),

  changeContact: defineCommand<{ contact: NewContact }>({
    ...CONTACT_CHANGE,
    request: ({ contact: { id, ...body } }) => ({
      method: 'PATCH',
      url: `/contacts/${id}`,
      body,
    }),
  }),

  removeContact: defineCommand<{ contactId: string }>({
    ...CONTACT_CHANGE,
    request: ({ contactId }) => ({
      method: 'DELETE',
      url: `/contacts/${contactId}`,
    }),
  }),
};
