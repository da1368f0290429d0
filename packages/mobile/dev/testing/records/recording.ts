// A phone that is ready to record, and ways to ride it and see what it sent.

import {
  encodeLine,
  type LatLng,
  type Sample,
  type Unsubscribe,
} from '@softpedal/shared';
import type { Fix, Location } from '../../../src/device/location';
import { join, type Journey } from '../../standIns/world';
import type { FakeServer } from '../fakeServer';
import {
  serverFor,
  startSignedInPhone,
  type PhoneOptions,
  type TestPhone,
} from '../testPhone';

export const CLUB_RUN = {
  id: '00000000-0000-4000-8000-0000000000a1',
  title: 'Club run',
  solo: false,
};

export function recordingServer(): FakeServer {
  const server = serverFor();
  server.on(/^(POST|PATCH) \/(rides|media)/, {});
  return server;
}

/** Due north at 24 km/h, which is 400 m a minute. */
function northFrom(from: LatLng = { lat: 50, lng: 8 }): Journey {
  const polyline = encodeLine([from, { ...from, lat: from.lat + 3 }]);
  return { polyline, alongM: 0, speedKmh: 24 };
}

export async function startClubRun(
  options: PhoneOptions = {}
): Promise<TestPhone> {
  const phone = await startSignedInPhone({
    server: recordingServer(),
    ...options,
  });
  await phone.runtime.recorder.start(CLUB_RUN);
  await phone.clock.skip(0);
  return phone;
}

/** Rides on from where the phone is, and then stands. */
export async function rideFor(
  { clock, world }: TestPhone,
  ms: number,
  changes: Partial<Journey> = {}
): Promise<void> {
  const journey = northFrom(world.get().position ?? undefined);
  world.set({ journey: { ...journey, ...changes } });
  await clock.skip(ms);
  world.set({ journey: null });
}

export function uploadedBatches({ server }: TestPhone): Sample[][] {
  return server.calls
    .filter(({ route }) => route.endsWith('/samples'))
    .map(({ body }) => (body as { samples: Sample[] }).samples);
}

/** Finishes, and gives every sample that the server was sent. */
export async function finishedTrack(phone: TestPhone): Promise<Sample[]> {
  await phone.runtime.recorder.finish();
  await phone.clock.skip(0);
  return uploadedBatches(phone).flat();
}

export function sentPositions({ server }: TestPhone): Sample[] {
  return server.sockets.reports.flatMap(({ sample }) => sample ?? []);
}

/** A GPS that gives only the fixes that a test feeds it. */
export function createHandFedGps(): Location & { feed(fix: Fix): void } {
  const watchers = new Set<(fix: Fix) => void>();
  return {
    permission: async () => 'always',
    requestWhileInUse: async () => 'always',
    requestAlways: async () => 'always',
    current: async () => null,
    watch: (onFix): Unsubscribe => join(watchers, onFix),
    restGps: () => () => undefined,
    feed: fix => watchers.forEach(onFix => onFix(fix)),
  };
}
