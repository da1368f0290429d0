// Changes to the profile and settings. They show at once and upload when they can.

import type { SettingsChanges } from '@softpedal/shared';
import type { ProfileChanges } from '../commands/account';
import type { Outbox } from './startOutbox';

export function changeProfile(
  outbox: Outbox,
  changes: ProfileChanges
): Promise<void> {
  return outbox.add({ type: 'changeProfile', changes });
}

export function changeSettings(
  outbox: Outbox,
  changes: SettingsChanges
): Promise<void> {
  return outbox.add({ type: 'changeSettings', changes });
}
