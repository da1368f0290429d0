// A ride's route, meeting point and stops on the map.

import { decodeLine, type Poi, type Ride } from '@softpedal/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { streetCamera } from '../../../device/mapCameras';
import { meetingPointOf } from '../../../helpers/rides';
import { useLine } from '../../../hooks/routes/useLine';
import MapCanvas from '../../map/MapCanvas';
import { stopPins } from '../../stops/stopPins';
import { meetingPin } from '../meetingPin';

interface RideMapProps {
  ride: Ride;
  /** Until it is here, the route's rough shape stands in. */
  polyline: string | undefined;
  stops: Poi[];
  onStopPress(stop: Poi): void;
}

export default function RideMap({
  ride,
  polyline,
  stops,
  onStopPress,
}: RideMapProps): ReactElement {
  const { t } = useTranslation();
  const shape = ride.route?.thumbnail ?? '';
  const points = useLine(polyline ?? shape);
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
      lines={shape ? [{ id: 'route', points }] : []}
      pins={[
        ...stopPins(t, stops, onStopPress),
        ...(meeting ? [meetingPin(t, meeting)] : []),
      ]}
    />
  );
}
