// Names the place, or the rider, that a detour leads to.

import type { Destination } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { destinationName } from '../../helpers/dashboard/destinations';
import { useRiders } from './useRiders';

export function useDestinationName(
  rideId: string
): (destination: Destination) => string {
  const { t } = useTranslation();
  const riderOf = useRiders(rideId);
  return destination =>
    destinationName(t, destination, userId => riderOf(userId).displayName);
}
