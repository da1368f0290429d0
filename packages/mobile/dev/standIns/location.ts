// A GPS that reports the world's position once a second, and rides its journey.

import {
  decodeLine,
  distancesAlong,
  pointAlong,
  SECOND_MS,
} from '@softpedal/shared';
import type { Clock } from '../../src/device/clock';
import { countHolds } from '../../src/device/holds';
import type {
  Fix,
  Location,
  LocationPermission,
} from '../../src/device/location';
import { join, type World } from './world';

export function createLocation(world: World, clock: Clock): Location {
  const watchers = new Set<(fix: Fix) => void>();
  let movedAt = clock.now();

  function rideOn(): void {
    const { journey } = world.get();
    const seconds = (clock.now() - movedAt) / SECOND_MS;
    movedAt = clock.now();
    if (!journey) return;
    const points = decodeLine(journey.polyline);
    const distances = distancesAlong(points);
    const alongM = journey.alongM + (journey.speedKmh / 3.6) * seconds;
    world.set({
      position: pointAlong(points, distances, alongM),
      journey: alongM < (distances.at(-1) ?? 0) ? { ...journey, alongM } : null,
    });
  }

  function readFix(): Fix | null {
    const { position, journey, locationPermission } = world.get();
    if (!position || !['whileInUse', 'always'].includes(locationPermission))
      return null;
    return {
      ...position,
      t: clock.now(),
      accuracyM: 5,
      speedKmh: journey?.speedKmh ?? 0,
    };
  }

  async function ask(
    wanted: 'whileInUse' | 'always'
  ): Promise<LocationPermission> {
    const { locationAnswer, locationPermission } = world.get();
    if (
      locationPermission === 'undecided' ||
      locationPermission === 'whileInUse'
    ) {
      world.set({
        locationPermission:
          locationAnswer === 'always' ? wanted : locationAnswer,
      });
    }
    return world.get().locationPermission;
  }

  clock.every(SECOND_MS, () => {
    rideOn();
    const fix = readFix();
    if (fix && !world.get().gpsRests) watchers.forEach(onFix => onFix(fix));
  });

  return {
    permission: async () => world.get().locationPermission,
    requestWhileInUse: () => ask('whileInUse'),
    requestAlways: () => ask('always'),
    current: async () => readFix(),
    watch: onFix => join(watchers, onFix),
    restGps: countHolds(gpsRests => world.set({ gpsRests })),
  };
}
