// When no position may leave the phone, on the socket or from the outbox.

import { selectUnsentEntries } from '../store/outbox';
import type { RootState } from '../store/reducer';
import { selectZones } from '../store/safety';

/** Until the phone knows the rider's zones, and the server their latest wishes. */
export function selectHoldsPositions(state: RootState): boolean {
  return (
    selectZones(state) === null ||
    selectUnsentEntries(state).some(entry => entry.changesPrivacy)
  );
}
