// Where the dashboard's map looks.

import { useMemo } from 'react';
import type { MapCamera } from '../../device/map';
import { selectPreparedRoute } from '../../services/rides/liveRides';
import { selectGuideView, selectLiveView } from '../../store/riding/live';
import { useHomeCamera } from '../map/useHomeCamera';
import { useAppSelector } from '../useStore';

/** Shows about half a minute of road ahead. */
export const RIDING_ZOOM = 16;

/** `free` is a map that was moved by hand. */
export type MapFocus = { userId: string } | 'everything' | 'free';

export function useLiveCamera(
  rideId: string,
  focus: MapFocus
): MapCamera | null {
  const { riders } = useAppSelector(state => selectLiveView(state, rideId));
  const heading = useAppSelector(
    state => selectGuideView(state, rideId).heading ?? undefined
  );
  const route = useAppSelector(state => selectPreparedRoute(state, rideId));
  const onHome = useHomeCamera();
  const onRoute = useMemo(() => route && { fit: route.points }, [route]);

  const onRiders = useMemo((): MapCamera | null => {
    if (typeof focus === 'object') {
      const rider = riders.find(({ userId }) => userId === focus.userId);
      if (rider?.point) {
        const camera = { center: rider.point, zoom: RIDING_ZOOM };
        return rider.isMe ? { ...camera, heading } : camera;
      }
    }
    if (!riders.some(({ isMe, point }) => point && !isMe)) return null;
    return { fit: riders.flatMap(({ point }) => point ?? []) };
  }, [focus, heading, riders]);

  return focus === 'free' ? null : (onRiders ?? onRoute ?? onHome);
}
