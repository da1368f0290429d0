// Moves the preview's phone as a rider would: where the app directs, or not.

import {
  encodeLine,
  indexAlong,
  moveBy,
  SECOND_MS,
  type Guide,
  type LatLng,
  type Unsubscribe,
} from '@softpedal/shared';
import type { PreviewPhone } from '../phone';

const RIDING_KMH = 24;
const WRONG_TURN_M = 500;

type FollowedLine = NonNullable<Guide['route']>;

function directedLine({ runtime }: PreviewPhone): FollowedLine | null {
  const { detour, route } = runtime.guide.current();
  return detour?.followed ?? route;
}

function rideThrough({ world }: PreviewPhone, points: LatLng[]): void {
  const { position } = world.get();
  const polyline = encodeLine(position ? [position, ...points] : points);
  world.set({ journey: { polyline, alongM: 0, speedKmh: RIDING_KMH } });
}

function rideRestOf(phone: PreviewPhone, followed: FollowedLine): void {
  const { points, distances } = followed.line;
  const passed = indexAlong(distances, followed.progress.furthestM);
  rideThrough(phone, points.slice(passed + 1));
}

/** `polyline` is ridden when the app gives no directions. */
export function rideOn(phone: PreviewPhone, polyline: string): void {
  const followed = directedLine(phone);
  if (followed) return rideRestOf(phone, followed);
  const journey = phone.world.get().journey ?? { polyline, alongM: 0 };
  phone.world.set({ journey: { ...journey, speedKmh: RIDING_KMH } });
}

export function standStill({ world }: PreviewPhone): void {
  const { journey } = world.get();
  world.set({ journey: journey && { ...journey, speedKmh: 0 } });
}

/** To the right, across country. */
export function turnOff(phone: PreviewPhone): void {
  const { position } = phone.world.get();
  if (!position) return;
  const heading = ((phone.runtime.guide.view().heading ?? 0) * Math.PI) / 180;
  const aside = moveBy(position, {
    eastM: WRONG_TURN_M * Math.cos(heading),
    northM: -WRONG_TURN_M * Math.sin(heading),
  });
  rideThrough(phone, [aside]);
}

/** A moving rider takes each new way that the app shows. */
export function followDirections(phone: PreviewPhone): Unsubscribe {
  let line = directedLine(phone)?.line;
  return phone.clock.every(SECOND_MS, () => {
    const followed = directedLine(phone);
    const isMoving = !!phone.world.get().journey?.speedKmh;
    if (followed && followed.line !== line && isMoving) {
      rideRestOf(phone, followed);
    }
    line = followed?.line;
  });
}
