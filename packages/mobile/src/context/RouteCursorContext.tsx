// The place on a route that the rider is pointing at. It follows a finger, so it
// lives here, where a change redraws only the chart and the map.

import throttle from 'lodash.throttle';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

type PointAt = (alongM: number | null) => void;

// A finger reports up to 120 times a second, and each move redraws every pin.
const MOVE_EVERY_MS = 33;

const CursorContext = createContext<number | null>(null);
const PointAtContext = createContext<PointAt>(() => undefined);

export function RouteCursorProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [alongM, setAlongM] = useState<number | null>(null);
  const pointAt = useMemo(() => throttle(setAlongM, MOVE_EVERY_MS), []);
  useEffect(() => pointAt.cancel, [pointAt]);
  return (
    <PointAtContext value={pointAt}>
      <CursorContext value={alongM}>{children}</CursorContext>
    </PointAtContext>
  );
}

/** Metres along the route. */
export function useRouteCursor(): number | null {
  return useContext(CursorContext);
}

export function usePointAt(): PointAt {
  return useContext(PointAtContext);
}
