// Says when positions must stay on the phone: until its zones are loaded, and
// while a privacy change waits to upload.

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
