// The stand-ins that need neither a browser nor a test runner.

import type { Device } from '../../src/device';
import type { Clock } from '../../src/device/clock';
import { countHolds } from '../../src/device/holds';
import { createFakeBilling } from './billing';
import { createBluetooth } from './bluetooth';
import { createLocation } from './location';
import { createNotifications } from './notifications';
import { fakePush } from './push';
import { createSound } from './sound';
import type { Handover, World } from './world';

type CommonStandIns = Pick<
  Device,
  | 'billing'
  | 'bluetooth'
  | 'clock'
  | 'display'
  | 'links'
  | 'locale'
  | 'location'
  | 'notifications'
  | 'push'
  | 'rideService'
  | 'sharing'
  | 'sound'
  | 'waking'
>;

export function createStandIns(world: World, clock: Clock): CommonStandIns {
  async function handOver(to: Handover['to'], text = ''): Promise<void> {
    world.set({ handovers: [...world.get().handovers, { to, text }] });
  }

  return {
    clock,
    billing: createFakeBilling(() => world.get().store),
    bluetooth: createBluetooth(world, clock),
    location: createLocation(world, clock),
    notifications: createNotifications(world, clock),
    push: fakePush,
    sound: createSound(world, clock),
    waking: { onWake: world.onWake },
    display: {
      watchVisible: onChange => world.watch('screenOn', onChange),
      keepAwake: countHolds(keptAwake => world.set({ keptAwake })),
      vibrate: () => world.set({ vibrations: world.get().vibrations + 1 }),
    },
    links: {
      onLink: world.onLink,
      openWebPage: url => handOver('web', url),
      openAppSettings: () => handOver('settings'),
      openMaps: ({ lat, lng }, label) =>
        handOver('maps', `${label} ${lat},${lng}`),
      call: phone => handOver('call', phone),
      composeText: (phones, body) =>
        handOver('text', `${phones.join(', ')}: ${body}`),
    },
    locale: {
      languageTags: () => ['en-GB'],
      timeZone: () => 'UTC',
      usesMetric: () => true,
      uses24HourClock: () => true,
    },
    rideService: {
      start: async () => world.set({ rideServiceRuns: true }),
      stop: async () => world.set({ rideServiceRuns: false }),
    },
    sharing: {
      copy: text => handOver('clipboard', text),
      shareText: text => handOver('share', text),
      shareFile: name => handOver('share', name),
    },
  };
}
