// How riders look on the map and on the strip: initials for one, a count for
// several, a bike for me.

import type { RiderMarker, RiderMarkerKind } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import Siren from 'lucide-react-native/icons/siren';
import type { PinDiscProps } from '../../map/PinDisc';
import { initials } from '../../../helpers/names';
import type { ColorName } from '../../../theme/tokens';
import { useMe } from '../../../hooks/useMe';
import { useRiders } from '../../../hooks/dashboard/useRiders';

const FILLS: Record<RiderMarkerKind, ColorName> = {
  riders: 'accentFill',
  outOfDate: 'quietFill',
  signalLost: 'quietFill',
  noGps: 'quietFill',
  goingHome: 'quietFill',
  late: 'quietFill',
  offRoute: 'warningFill',
  waiting: 'warningFill',
  stopped: 'warningFill',
  help: 'warningFill',
  sos: 'dangerFill',
};

export function useRiderDisc(
  rideId: string
): (riders: Pick<RiderMarker, 'kind' | 'userIds'>) => PinDiscProps {
  const me = useMe();
  const riderOf = useRiders(rideId);
  return ({ kind, userIds }) => {
    const fill = FILLS[kind];
    const loneId = userIds.length === 1 && userIds[0];
    if (kind === 'sos') return { fill, glyph: Siren };
    if (!loneId) return { fill, text: String(userIds.length) };
    if (loneId === me.id) return { fill, glyph: Bike };
    return { fill, text: initials(riderOf(loneId).displayName) };
  };
}
