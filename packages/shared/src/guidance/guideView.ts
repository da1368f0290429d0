// Everything that the dashboard shows of my own way, as data.

import { SECOND_MS } from '../common/time';
import type { LatLng } from '../geometry/distance';
import { guidanceOf, type Guidance } from './guidance';
import type { Destination, Guide } from './guide';
import { restedMs } from './motion';
import { outlookOf, secondsToFinish, type Outlook } from './outlook';

export interface GuideView {
  guidance: Guidance | null;
  /** In degrees from north. Null until I have moved. */
  heading: number | null;
  outlook: (Outlook & { finishAt: number }) | null;
  /** `points` is null while I am only pointed at the target. */
  detour: {
    destination: Destination;
    target: LatLng;
    points: LatLng[] | null;
  } | null;
}

export function viewGuide(guide: Guide, kmh: number, now: number): GuideView {
  const { motion, detour } = guide;
  const outlook = outlookOf(guide);
  const restedSeconds = motion ? restedMs(motion, now) / SECOND_MS : 0;
  return {
    guidance: guidanceOf(guide, now),
    heading: motion?.heading ?? null,
    outlook: outlook && {
      ...outlook,
      finishAt: now + secondsToFinish(outlook, kmh, restedSeconds) * SECOND_MS,
    },
    detour: detour && {
      destination: detour.destination,
      target: detour.target,
      points: detour.followed?.line.points ?? null,
    },
  };
}
