// The place on a straight stretch that lies nearest to a point.

import type { Offset } from './distance';

export interface Projection {
  /** From 0 at the start of the stretch to 1 at its end. */
  share: number;
  offM: number;
}

/** Both offsets are measured from the start of the stretch. */
export function projectOnto(end: Offset, point: Offset): Projection {
  const squaredM = end.eastM * end.eastM + end.northM * end.northM;
  const reach =
    (point.eastM * end.eastM + point.northM * end.northM) / (squaredM || 1);
  const share = Math.min(1, Math.max(0, reach));
  const offM = Math.hypot(
    point.eastM - share * end.eastM,
    point.northM - share * end.northM
  );
  return { share, offM };
}
