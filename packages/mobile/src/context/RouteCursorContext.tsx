// The place on a route that the rider is pointing at. It follows a finger, so it
// lives here, where a change redraws only the chart and the map.

import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

type PointAt = (alongM: number | null) => void;

const CursorContext = createContext<number | null>(null);
const PointAtContext = createContext<PointAt>(() => undefined);

export function RouteCursorProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [alongM, pointAt] = useState<number | null>(null);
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
