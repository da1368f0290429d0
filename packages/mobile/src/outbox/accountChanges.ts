// Changes to the profile and settings. They show at once and upload when they can.

import type { SettingsChanges, UserChanges } from '@softpedal/shared';
import type { Outbox } from './startOutbox';

export function changeProfile(
  outbox: Outbox,
  body: UserChanges
): Promise<void> {
  const waitsFor = body.photoId ? [body.photoId] : [];
  return outbox.add({
    kind: 'profile',
    method: 'PATCH',
    url: '/me',
    body,
    waitsFor,
  });
}

export function changeSettings(
  outbox: Outbox,
  body: SettingsChanges
): Promise<void> {
  const changesPrivacy = body.shareDefault !== undefined;
  return outbox.add({
    kind: 'settings',
    method: 'PATCH',
    url: '/me/settings',
    body,
    changesPrivacy,
  });
}
