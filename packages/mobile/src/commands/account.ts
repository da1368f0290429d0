// The commands that change the rider's profile, settings and list of sensors.

import type {
  SensorRequest,
  Settings,
  SettingsChanges,
  User,
  UserChanges,
} from '@softpedal/shared';
import { defineCommand } from './definition';

export type ProfileChanges = Omit<UserChanges, 'photoId'>;

interface PhotoChange {
  /** Null takes the photo away. */
  photoId: string | null;
}

const photoIdsOf = ({ photoId }: PhotoChange): string[] =>
  photoId ? [photoId] : [];

export const accountCommands = {
  changeProfile: defineCommand<{ changes: ProfileChanges }, User>({
    request: ({ changes }) => ({ method: 'PATCH', url: '/me', body: changes }),
    queue: () => 'profile',
    shownAs: () => 'profile',
  }),

  changeProfilePhoto: defineCommand<PhotoChange, User>({
    request: ({ photoId }) => ({
      method: 'PATCH',
      url: '/me',
      body: { photoId },
    }),
    queue: () => 'profilePhoto',
    shownAs: () => 'profile',
    waitsFor: photoIdsOf,
    ownMedia: photoIdsOf,
    replacesUnsent: true,
  }),

  changeSettings: defineCommand<{ changes: SettingsChanges }, Settings>({
    request: ({ changes }) => ({
      method: 'PATCH',
      url: '/me/settings',
      body: changes,
    }),
    queue: () => 'settings',
    shownAs: () => 'settings',
    changesPrivacy: ({ changes }) => changes.shareDefault !== undefined,
  }),

  saveSensor: defineCommand<{ sensorId: string; sensor: SensorRequest }>({
    request: ({ sensorId, sensor }) => ({
      method: 'PUT',
      url: `/sensors/${sensorId}`,
      body: sensor,
    }),
    queue: () => 'sensors',
    shownAs: () => 'sensor',
    refreshes: () => ['sensors'],
    needlessAfter: ['not_found'],
  }),

  removeSensor: defineCommand<{ sensorId: string }>({
    request: ({ sensorId }) => ({
      method: 'DELETE',
      url: `/sensors/${sensorId}`,
    }),
    queue: () => 'sensors',
    shownAs: () => 'sensor',
    refreshes: () => ['sensors'],
    needlessAfter: ['not_found'],
  }),
};
