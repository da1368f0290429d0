// Where the dashboard's map looks.

import { useMemo } from 'react';
import type { MapCamera } from '../../device/map';
import { selectPreparedRoute } from '../../services/liveRides';
import { selectLiveView } from '../../store/live';
import { useHomeCamera } from '../useHomeCamera';
import { useAppSelector } from '../useStore';

/** Shows about a minute of road ahead. */
const RIDING_ZOOM = 15;

/** `free` is a map that was moved by hand. */
export type MapFocus = { userId: string } | 'everything' | 'free';

export function useLiveCamera(
  rideId: string,
  focus: MapFocus
): MapCamera | null {
  const { riders } = useAppSelector(state => selectLiveView(state, rideId));
  const route = useAppSelector(state => selectPreparedRoute(state, rideId));
  const onHome = useHomeCamera();
  const onRoute = useMemo(() => route && { fit: route.points }, [route]);

  const onRiders = useMemo((): MapCamera | null => {
    if (typeof focus === 'object') {
      const center = riders.find(
        ({ userId }) => userId === focus.userId
      )?.point;
      if (center) return { center, zoom: RIDING_ZOOM };
    }
    if (!riders.some(({ isMe, point }) => point && !isMe)) return null;
    return { fit: riders.flatMap(({ point }) => point ?? []) };
  }, [focus, riders]);

  return focus === 'free' ? null : (onRiders ?? onRoute ?? onHome);
}
