// What I am told of my own way, turns aside: off route, the way back, no GPS
// and the café.

import { MINUTE_MS, SECOND_MS } from '../common/time';
import type { Guidance } from '../guidance/guidance';
import type { Guide } from '../guidance/guide';
import { hasLostGps, isPedalling } from '../guidance/motion';
import { outlookOf } from '../guidance/outlook';
import type { Occasion, Scene, WasSaid } from './calls';

const NEWS_FOR_MS = 20 * SECOND_MS;
const STOP_NOTICE_M = { from: 1000, until: 300 };
/** Riding to the start against the route is not going the wrong way. */
const UNDER_WAY_M = 500;

function offRouteKey({ route }: Guide): string {
  return `offRoute ${route?.progress.offRouteSince}`;
}

function warningsOf(guide: Guide, guidance: Guidance): Occasion[] {
  const { route, detour } = guide;
  switch (guidance.kind) {
    case 'offRoute':
      return [{ call: { kind: 'offRoute' }, key: offRouteKey(guide) }];
    case 'turnRound': {
      const key = `turnRound ${detour?.takenAt}`;
      const covers = [`detour ${detour?.takenAt}`];
      return [{ call: { kind: 'turnRound' }, key, covers }];
    }
    case 'wrongWay': {
      if ((route?.match?.followedM ?? 0) < UNDER_WAY_M) return [];
      const key = `wrongWay ${route?.progress.turnedBack?.t}`;
      return [{ call: { kind: 'wrongWay' }, key }];
    }
    case 'pointer': {
      // A rider who has left a planned way is about to be given another.
      if (detour?.followed?.match) return [];
      // Once more each time that the distance has doubled or halved.
      const band = Math.floor(Math.log2(Math.max(1, guidance.distanceM / 100)));
      const key = `pointer ${guidance.destination.kind} ${band}`;
      return [{ call: guidance, key, againAfterMs: 5 * MINUTE_MS }];
    }
    default:
      return [];
  }
}

function detourNews(guide: Guide, guidance: Guidance, now: number): Occasion[] {
  const { route, detour, reached } = guide;
  const news: Occasion[] = [];
  const leftAt = route?.progress.offRouteSince ?? null;
  // The way back may be ready before the voice is free to say why.
  if (detour?.destination.kind === 'route' && leftAt !== null) {
    news.push({ call: { kind: 'offRoute' }, key: offRouteKey(guide) });
  }
  if (detour && guidance.kind === 'onLine') {
    const { destination, takenAt } = detour;
    const distanceM = guidance.remainingM;
    const call = { kind: 'detour', destination, distanceM } as const;
    if (now - takenAt < NEWS_FOR_MS) {
      news.push({ call, key: `detour ${takenAt}` });
    }
  }
  const hasJustReached = reached && now - reached.at < NEWS_FOR_MS;
  if (hasJustReached && reached.destination.kind !== 'route') {
    news.push({ call: { kind: 'reached' }, key: `reached ${reached.at}` });
  }
  return news;
}

function stopNotices(guide: Guide): Occasion[] {
  return (outlookOf(guide)?.stops ?? [])
    .filter(({ inM }) => inM <= STOP_NOTICE_M.from && inM > STOP_NOTICE_M.until)
    .map(({ name, inM, alongM }) => ({
      call: {
        kind: 'stopAhead',
        destination: { kind: 'stop', name, alongM },
        distanceM: inM,
      },
      key: `stopAhead ${alongM}`,
    }));
}

/** Only for someone who was told that they had left the route. */
function returnNotices({ route, motion }: Guide, wasSaid: WasSaid): Occasion[] {
  const absence = route?.progress.lastAbsence;
  if (!absence || !motion || route.progress.offRouteSince !== null) return [];
  const isNews = motion.fix.t - absence.until < NEWS_FOR_MS;
  if (!isNews || !wasSaid({ key: `offRoute ${absence.since}` })) return [];
  return [{ call: { kind: 'backOnRoute' }, key: `backOn ${absence.until}` }];
}

export function wayOccasions(
  { guide, guidance }: Scene,
  wasSaid: WasSaid,
  now: number
): Occasion[] {
  const { motion } = guide;
  if (!motion) return [];
  if (hasLostGps(motion, now)) {
    return [{ call: { kind: 'noGps' }, key: `noGps ${motion.fixedAt}` }];
  }
  if (!guidance || guidance.kind === 'goingHome') return [];
  // Pushing the bike into a shop is not a wrong turn.
  const isLed = isPedalling(motion) || guide.detour !== null;
  return [
    ...(isLed ? warningsOf(guide, guidance) : []),
    ...detourNews(guide, guidance, now),
    ...returnNotices(guide, wasSaid),
    ...(guidance.kind === 'onLine' ? stopNotices(guide) : []),
  ];
}
