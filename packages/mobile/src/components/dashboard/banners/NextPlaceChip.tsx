// How far it is to the end of my detour, or else to the next planned stop.

import Coffee from 'lucide-react-native/icons/coffee';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { joinFacts } from '../../../helpers/facts';
import { useDestinationName } from '../../../hooks/dashboard/useDestinationName';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectGuideView } from '../../../store/riding/live';
import MapChip from '../../map/MapChip';

interface NextPlaceChipProps {
  rideId: string;
}

export default function NextPlaceChip({
  rideId,
}: NextPlaceChipProps): ReactElement | null {
  const format = useFormat();
  const nameOf = useDestinationName(rideId);
  const { detour, guidance, outlook } = useAppSelector(state =>
    selectGuideView(state, rideId)
  );

  if (detour) {
    const distance =
      guidance?.kind === 'onLine' && format.distance(guidance.remainingM);
    const label = joinFacts([nameOf(detour.destination), distance]);
    return <MapChip glyph={Crosshair} look="warm" label={label} />;
  }
  const stop = outlook?.stops[0];
  if (!stop?.inM) return null;
  const distance = format.distance(stop.inM);
  return (
    <MapChip
      glyph={Coffee}
      look="silent"
      label={distance}
      spokenLabel={joinFacts([nameOf({ ...stop, kind: 'stop' }), distance])}
    />
  );
}
