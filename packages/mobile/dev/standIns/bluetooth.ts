// Bluetooth with a rear radar and a power meter nearby. They send real packets,
// so the app's own decoders run.

import { MINUTE_MS, SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import type { Bluetooth, Peripheral } from '../../src/device/bluetooth';
import type { Clock } from '../../src/device/clock';
import { BATTERY_LEVEL, MEASUREMENTS } from '../../src/sensors/characteristics';
import type { World } from './world';

const PACKET_EVERY_MS = SECOND_MS / 2;
const RADAR_RANGE_M = 140;
const CLOSING_KMH = 36;
const CLOSING_M_PER_PACKET = 5;
const CADENCE_RPM = 90;

/** While the world has traffic, one vehicle after another comes up and passes. */
function radarPackets(world: World): () => number[] {
  let counter = 0;
  let vehicles = 0;
  let distanceM = 0;
  return () => {
    const header = ((counter++ % 16) << 4) | 2;
    if (world.get().radar !== 'vehicle') {
      distanceM = 0;
      return [header];
    }
    distanceM -= CLOSING_M_PER_PACKET;
    if (distanceM <= 0) {
      distanceM = RADAR_RANGE_M;
      vehicles += 1;
    }
    return [header, 0x80 + (vehicles % 0x40), distanceM, CLOSING_KMH];
  };
}

function powerPackets(): () => number[] {
  const withCrankData = 1 << 5;
  let elapsedMs = 0;
  return () => {
    elapsedMs += PACKET_EVERY_MS;
    const watts = Math.round(210 + 20 * Math.sin(elapsedMs / 7000));
    const turns = Math.floor((elapsedMs / MINUTE_MS) * CADENCE_RPM);
    const lastTurnAt = Math.round((turns / CADENCE_RPM) * 60 * 1024);
    return [withCrankData, watts, turns, lastTurnAt].flatMap(field => [
      field & 0xff,
      (field >> 8) & 0xff,
    ]);
  };
}

const NEARBY = [
  {
    deviceId: 'F4:0B:1C:52:7A:01',
    name: 'RTL515 20417',
    condition: 'radar',
    measurement: MEASUREMENTS.radar,
    batteryPercent: 76,
    packets: radarPackets,
  },
  {
    deviceId: 'F4:0B:1C:52:7A:02',
    name: 'Crank 3381',
    condition: 'powerMeter',
    measurement: MEASUREMENTS.power,
    batteryPercent: 14,
    packets: powerPackets,
  },
] as const;

type Gadget = (typeof NEARBY)[number];

export function createBluetooth(world: World, clock: Clock): Bluetooth {
  function isReachable({ condition }: Gadget): boolean {
    const state = world.get();
    return state.bluetooth === 'ready' && state[condition] !== 'outOfRange';
  }

  function open(gadget: Gadget, onLost: () => void): Peripheral {
    const running: Unsubscribe[] = [
      world.subscribe(() => {
        if (isReachable(gadget)) return;
        close();
        onLost();
      }),
    ];
    const close = (): void => running.forEach(stop => stop());

    return {
      services: [gadget.measurement.service, BATTERY_LEVEL.service],
      read: async () => Uint8Array.of(gadget.batteryPercent),
      subscribe({ uuid }, onPacket) {
        if (uuid !== gadget.measurement.uuid) return;
        const nextPacket = gadget.packets(world);
        running.push(
          clock.every(PACKET_EVERY_MS, () => {
            if (world.get()[gadget.condition] !== 'silent')
              onPacket(Uint8Array.from(nextPacket()));
          })
        );
      },
      disconnect: async () => close(),
    };
  }

  return {
    prepare: async () => world.get().bluetooth,
    scan: (services, onAdvert) =>
      clock.every(PACKET_EVERY_MS, () => {
        for (const gadget of NEARBY.filter(isReachable)) {
          const { deviceId, name, measurement } = gadget;
          if (services.includes(measurement.service))
            onAdvert({ deviceId, name, services: [measurement.service] });
        }
      }),
    async connect(deviceId, onLost) {
      const gadget = NEARBY.find(nearby => nearby.deviceId === deviceId);
      if (!gadget || !isReachable(gadget)) throw new Error('Out of range.');
      return open(gadget, onLost);
    },
  };
}
