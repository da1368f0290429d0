// Upgrades the account and the SOS that storage version 1 kept, by filling in the
// newer fields.

import type { OpenSos, User } from '@softpedal/shared';
import { accountSlice, type AccountState } from '../account';
import type { SafetyState } from '../safety/safety';

type UserV1 = Pick<
  User,
  | 'id'
  | 'displayName'
  | 'photoUrl'
  | 'email'
  | 'units'
  | 'language'
  | 'timeZone'
  | 'tier'
  | 'storageUsedBytes'
  | 'weeklyGoalKm'
  | 'createdAt'
>;

type AccountV1 = Pick<
  AccountState,
  'isSignedIn' | 'settings' | 'isCheckingOut' | 'unsentReceipt'
> & { user: UserV1 | null };

/** A newer setting takes its default. */
export function upgradeAccount(old: AccountV1): AccountState {
  const initial = accountSlice.getInitialState();
  const alerts = { ...initial.settings.alerts, ...old.settings.alerts };
  return {
    ...initial,
    ...old,
    settings: { ...initial.settings, ...old.settings, alerts },
  };
}

type OpenSosV1 = Pick<
  OpenSos,
  'rideId' | 'active' | 'alertedAt' | 'alertedCount' | 'links'
>;

function upgradeOpenSos(old: OpenSosV1): OpenSos {
  return { ...old, unreachedCount: 0, offRide: false, sharedLink: null };
}

type SafetyV1 = Pick<SafetyState, 'zones' | 'contacts'> & { sos: OpenSosV1[] };

export function upgradeSafety(old: SafetyV1): SafetyState {
  return { ...old, sos: old.sos.map(upgradeOpenSos) };
}
