// Where a regroup point can go with one press: here, or further along the route.

import { pointAlong, type LatLng } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { METRES_PER_UNIT } from '../../helpers/units';
import { selectPreparedRoute } from '../../services/rides/liveRides';
import { selectGuideView } from '../../store/riding/live';
import { selectFix } from '../../store/riding/readings';
import { useFormat } from '../useFormat';
import { useAppSelector } from '../useStore';

/** In kilometres or miles, whichever the rider counts in. */
const STEPS_AHEAD = [1, 3];

interface RegroupSpot {
  label: string;
  position: LatLng;
}

export function useRegroupSpots(rideId: string): RegroupSpot[] {
  const { t } = useTranslation();
  const format = useFormat();
  const fix = useAppSelector(selectFix);
  const { guidance, outlook, detour } = useAppSelector(state =>
    selectGuideView(state, rideId)
  );
  const route = useAppSelector(state => selectPreparedRoute(state, rideId));

  const here = fix
    ? [{ label: t('dashboard.regroup.here'), position: fix }]
    : [];
  const isOnRoute = guidance?.kind === 'onLine' && !detour;
  if (!route || !outlook || !isOnRoute) return here;
  const ahead = STEPS_AHEAD.map(step => step * METRES_PER_UNIT[format.units])
    .filter(aheadM => aheadM <= outlook.remainingM)
    .map(aheadM => ({
      label: t('dashboard.regroup.ahead', {
        distance: format.wholeDistance(aheadM),
      }),
      position: pointAlong(
        route.points,
        route.distances,
        outlook.alongM + aheadM
      ),
    }));
  return [...here, ...ahead];
}
