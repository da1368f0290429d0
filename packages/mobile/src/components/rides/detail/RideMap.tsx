// A ride's route, meeting point and stops on the map.

import { decodeLine, type Poi, type Ride, type Route } from '@softpedal/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { streetCamera } from '../../../device/mapCameras';
import { meetingPointOf } from '../../../helpers/rides';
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
  const shape = ride.route?.thumbnail ?? '';
  const points = useLine(route?.polyline ?? shape);
  const { lines, arrows } = useRouteDrawing(points, route?.stretches);
  const meeting = meetingPointOf(ride);
  const { lat, lng } = meeting ?? {};
  const camera = useMemo(() => {
    if (lat === undefined || lng === undefined) return null;
    return shape
      ? { fit: [{ lat, lng }, ...decodeLine(shape)] }
      : streetCamera({ lat, lng });
  }, [lat, lng, shape]);

  return (
    <MapCanvas
      camera={camera}
      lines={lines}
      pins={[
        ...arrows,
        ...stopPins(t, stops, onStopPress),
        ...(meeting ? [meetingPin(t, meeting)] : []),
      ]}
    />
  );
}
