// A ride's route, meeting point and stops on the map.

import type { Poi, Ride, Route } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { meetingPointOf } from '../../../helpers/rides/rides';
import { useIsShort } from '../../../hooks/dashboard/useIsShort';
import { useRideCamera } from '../../../hooks/rides/useRideCamera';
import { useLine } from '../../../hooks/routes/useLine';
import MapCanvas from '../../map/MapCanvas';
import { useRouteDrawing } from '../../routes/useRouteDrawing';
import { stopPins } from '../../stops/stopPins';
import { meetingPin } from '../meetingPin';

interface RideMapProps {
  ride: Ride;
  /** Until it is here, the route's rough shape stands in. */
  route: Route | undefined;
  stops: Poi[];
  onStopPress(stop: Poi): void;
}

export default function RideMap({
  ride,
  route,
  stops,
  onStopPress,
}: RideMapProps): ReactElement {
  const { t } = useTranslation();
  const points = useLine(route?.polyline ?? ride.route?.thumbnail);
  const { lines, arrows } = useRouteDrawing(
    points,
    route?.stretches,
    route?.notes
  );
  const meeting = meetingPointOf(ride);
  // A short phone draws the route so small that its arrows would hide it.
  const isShort = useIsShort();
  const camera = useRideCamera(ride);

  return (
    <MapCanvas
      camera={camera}
      lines={lines}
      pins={[
        ...(isShort ? [] : arrows),
        ...stopPins(t, stops, onStopPress),
        ...(meeting ? [meetingPin(t, meeting)] : []),
      ]}
    />
  );
}
