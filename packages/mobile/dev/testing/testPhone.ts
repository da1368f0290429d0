// A phone for Jest: stand-in hardware, a fake server, and a clock that moves
// only when a test skips it.

import {
  DEFAULT_ALERTS,
  asSinglePage,
  type Tokens,
  type User,
} from '@softpedal/shared';
import type { Device } from '../../src/device';
import { enterAccount } from '../../src/runtime/session';
import { startRuntime, type Runtime } from '../../src/runtime/startRuntime';
import { createStandIns } from '../standIns';
import { createSkippingClock, type SkippingClock } from '../standIns/clock';
import { withAirplaneMode } from '../standIns/network';
import { createWorld, type World, type WorldState } from '../standIns/world';
import { createFakeServer, type FakeServer } from './fakeServer';
import { createDisk, mountDisk, type Disk } from './memoryDisk';
import * as views from './views';

export const NOW = Date.parse('2027-01-07T09:00:00Z');
export const SERVER_URL = 'https://softpedal.example';
export const TOKENS: Tokens = {
  accessToken: 'access',
  refreshToken: 'refresh',
};
export const MAYA: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'maya@example.org',
  displayName: 'Maya Reed',
  photoUrl: null,
  units: 'km',
  language: 'en',
  timeZone: 'UTC',
  tier: 'free',
  storageUsedBytes: 0,
  weeklyGoalKm: 120,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export interface PhoneOptions {
  server?: FakeServer;
  world?: Partial<WorldState>;
  device?: Partial<Device>;
  disk?: Disk;
}

export interface TestPhone {
  runtime: Runtime;
  world: World;
  clock: SkippingClock;
  server: FakeServer;
  disk: Disk;
  /** Kills the app where it stands, and starts it again from the disk. */
  relaunch(): Promise<TestPhone>;
}

/** A fake server that answers what the app asks for at every start. */
export function serverFor(user = MAYA): FakeServer {
  const server = createFakeServer();
  server.on('GET /me', user);
  server.on('GET /me/settings', {
    userId: user.id,
    style: 'system',
    voice: 'all',
    shareDefault: 'everyone',
    alerts: DEFAULT_ALERTS,
  });
  server.on(
    /^GET \/(channels|contacts|groups|media|notifications|rides|routes|sensors|zones)$/,
    asSinglePage([])
  );
  return server;
}

function createDevice(
  world: World,
  clock: SkippingClock,
  server: FakeServer,
  disk: Disk
): Device {
  const photo = { uri: 'file:///camera.jpg', mimeType: 'image/jpeg' };
  const voice = { uri: 'file:///microphone.m4a', mimeType: 'audio/mp4' };
  return {
    ...createStandIns(world, clock),
    ...views,
    ...mountDisk(disk, clock),
    network: withAirplaneMode(world, {
      serverUrl: SERVER_URL,
      httpAdapter: server.httpAdapter,
      openSocket: server.sockets.open,
    }),
    dialogs: { confirm: jest.fn(async () => true) },
    documents: { pick: jest.fn(async () => null), onReceive: world.onFile },
    photos: {
      take: jest.fn(async () => photo),
      pick: jest.fn(async () => photo),
      pickSeveral: jest.fn(async () => [photo]),
    },
    audio: {
      record: jest.fn(async () => ({
        finish: async () => voice,
        discard: async () => undefined,
      })),
      play: jest.fn(async () => () => undefined),
    },
    passkeys: {
      isSupported: () => true,
      create: jest.fn(async () => null),
      assert: jest.fn(async () => null),
    },
  };
}

export async function startPhone(
  options: PhoneOptions = {}
): Promise<TestPhone> {
  const { server = serverFor(), disk = createDisk() } = options;
  const world = createWorld({
    position: { lat: 50, lng: 8 },
    locationPermission: 'always',
    ...options.world,
  });
  const clock = createSkippingClock(
    world,
    () => NOW,
    () => new Promise(resolve => setImmediate(resolve))
  );
  const runtime = startRuntime({
    ...createDevice(world, clock, server, disk),
    ...options.device,
  });
  await runtime.ready;
  await clock.skip(0);

  function relaunch(): Promise<TestPhone> {
    const survivors = {
      world: {
        ...world.get(),
        rideServiceRuns: false,
        gpsRests: false,
        keptAwake: false,
      },
      disk: createDisk(disk),
    };
    // Cuts the killed app off, so that it can send nothing more.
    world.set({ airplaneMode: true });
    return startPhone({ ...options, server, ...survivors });
  }

  return { runtime, world, clock, server, disk, relaunch };
}

export async function startSignedInPhone({
  user = MAYA,
  ...options
}: PhoneOptions & { user?: User } = {}): Promise<TestPhone> {
  const phone = await startPhone({ server: serverFor(user), ...options });
  await enterAccount(phone.runtime, { ...TOKENS, user });
  await phone.clock.skip(0);
  return phone;
}
