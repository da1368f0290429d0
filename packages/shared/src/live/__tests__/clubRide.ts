// Replays an hour's club ride of twelve, second by second, on the phone of
// rider 0: noisy staggered fixes, a red light, a café stop and a puncture.

import { moveBy } from '../../geometry';
import { gpsNoise, range, START } from '../../tracks/__tests__/line';
import { startLiveGroup, updateLiveGroup } from '..';
import type { Road } from './roads';

const CRUISING = 7.5;
const CHASING = 9;
const WHEEL_TO_WHEEL_M = 6;
const CAFE_OFF_ROAD = { eastM: 45, northM: 45 };

export function replayClubRide(
  road: Road,
  { hasRoute = true, seed = 1, opensAtSecond = 0 }
) {
  const { lengthM } = road.route;
  const punctured = 1 + (seed % 11);
  const riders = range(0, 11).map(index => {
    const backM = index * WHEEL_TO_WHEEL_M;
    // The light catches the back half, where a figure of eight crosses itself.
    const light = {
      atM: lengthM / 4 - backM + 30,
      seconds: index >= 6 ? 90 : 0,
    };
    const cafe = { atM: lengthM * 0.4, seconds: 600 };
    const puncture = {
      atM: lengthM * (0.5 + (seed % 26) / 100),
      seconds: index === punctured ? 420 : 0,
    };
    return {
      index,
      backM,
      alongM: 70 - backM,
      cafe,
      stops: [light, cafe, puncture],
    };
  });
  const addNoise = gpsNoise(seed);
  const flagged = new Set<string>();
  const notified: string[] = [];
  let group = startLiveGroup('0', hasRoute ? road.route : null);

  for (let second = 0; riders[0]!.alongM < lengthM + 500; second += 1) {
    const now = START + second * 1000;
    const reports = riders.flatMap(rider => {
      const stop = rider.stops.find(
        ({ atM, seconds }) => seconds > 0 && rider.alongM >= atM
      );
      const isChasing = rider.alongM + rider.backM < riders[0]!.alongM - 10;
      const pace = isChasing ? CHASING : CRUISING;
      if (stop) stop.seconds -= 1;
      else rider.alongM += pace;
      if ((second + rider.index) % 5 !== 0) return [];
      const onRoad = road.at(rider.alongM);
      return addNoise({
        ...(stop === rider.cafe ? moveBy(onRoad, CAFE_OFF_ROAD) : onRoad),
        userId: String(rider.index),
        status: 'riding' as const,
        ageMs: 0,
        t: now,
        speedKmh: stop || rider.alongM > lengthM ? 0 : pace * 3.6,
      });
    });
    if (second < opensAtSecond) continue;

    const fix = reports.find(({ userId }) => userId === '0');
    group = updateLiveGroup(
      group,
      { riders: reports, mine: fix && { status: 'riding', fix } },
      now
    );
    notified.push(...group.justDropped);
    for (const [userId, { flaggedAt }] of group.standings.byRider) {
      if (flaggedAt !== null) flagged.add(userId);
    }
  }
  return { punctured: String(punctured), flagged: [...flagged], notified };
}
