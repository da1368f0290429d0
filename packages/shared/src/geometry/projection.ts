// The place on a straight stretch that lies nearest to a point.

import type { Offset } from './distance';

export interface Projection {
  /** From 0 at the start of the stretch to 1 at its end. */
  share: number;
  offM: number;
}

/** Both offsets are measured from the start of the stretch, here and below. */
export function shareAlong(end: Offset, point: Offset): number {
  const squaredM = end.eastM * end.eastM + end.northM * end.northM;
  const reach = point.eastM * end.eastM + point.northM * end.northM;
  if (reach <= 0) return 0;
  return reach < squaredM ? reach / squaredM : 1;
}

export function projectOnto(end: Offset, point: Offset): Projection {
  const share = shareAlong(end, point);
  const offM = Math.hypot(
    point.eastM - share * end.eastM,
    point.northM - share * end.northM
  );
  return { share, offM };
}
