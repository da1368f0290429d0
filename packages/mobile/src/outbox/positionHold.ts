// Says when positions must stay on the phone: until its zones are loaded, and
// while a privacy change waits to upload.

import { createSelector } from '@reduxjs/toolkit';
import { changesPrivacy } from '../commands';
import { selectUnsentEntries } from '../store/outbox';
import type { RootState } from '../store/reducer';
import { selectZones } from '../store/safety/safety';

const selectPrivacyChanges = createSelector([selectUnsentEntries], unsent =>
  unsent.filter(({ command }) => changesPrivacy(command))
);

/** Until the phone knows the rider's zones, and the server their latest wishes. */
export function selectHoldsPositions(state: RootState): boolean {
  return selectZones(state) === null || selectPrivacyChanges(state).length > 0;
}

/** Then no position leaves the phone until the rider retries or discards it. */
export function selectPrivacyChangeFailed(state: RootState): boolean {
  return selectPrivacyChanges(state).some(entry => entry.state === 'failed');
}
