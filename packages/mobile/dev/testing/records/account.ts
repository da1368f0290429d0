// Sensors, passkeys and subscriptions for tests.

import type { Passkey, Subscription } from '@softpedal/shared';
import type { Advert } from '../../../src/device/bluetooth';
import { pairSensor, scanForSensors } from '../../../src/sensors/pairing';
import type { FakeServer } from '../fakeServer';
import { MAYA, type TestPhone } from '../testPhone';

export const PLUS: Subscription = {
  userId: MAYA.id,
  tier: 'plus',
  source: 'store',
  status: 'active',
  renewsAt: '2027-02-06T09:00:00.000Z',
  usage: { rides: 12, routes: 10, storageBytes: 250_000_000 },
};

export const PASSKEY: Passkey = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'iPhone',
  createdAt: '2027-01-02T09:00:00.000Z',
  lastUsedAt: null,
};

export function acceptReceipts(server: FakeServer): void {
  server.on('POST /me/subscription', () => {
    server.on('GET /me', { ...MAYA, tier: 'plus' });
    server.on('GET /me/subscription', PLUS);
    return PLUS;
  });
}

/** Pairs the stand-in radar and power meter. */
export async function pairBothSensors({
  runtime,
  clock,
  server,
}: TestPhone): Promise<void> {
  server.on(/^(PUT|DELETE) \/sensors/, {});
  const found = new Map<string, Advert>();
  const stop = scanForSensors(runtime.device.bluetooth, advert =>
    found.set(advert.deviceId, advert)
  );
  await clock.skip(1000);
  stop();
  for (const advert of found.values()) await pairSensor(runtime, advert);
  await clock.skip(0);
}
