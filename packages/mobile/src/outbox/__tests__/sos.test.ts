import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { Refusal } from '../../../dev/testing/fakeServer';
import { queueSos } from '../sosPresses';
import { addSamples, startPhone, tried } from './outboxPhone';

describe('an SOS', () => {
  async function startRideInSos({ runtime }, ride?) {
    await queueSos(runtime, await runtime.recorder.start(ride));
  }

  test("waits for its ride's creation and Start", async () => {
    const phone = await startPhone();
    phone.world.set({ airplaneMode: true });
    await startRideInSos(phone);
    await phone.clock.skip(0);
    phone.world.set({ airplaneMode: false });
    await phone.clock.skip(0);
    expect(tried(phone).filter(name => name !== 'samples')).toEqual([
      'rides',
      'start',
      'sos',
    ]);
  });

  test('does not wait for what an earlier outing on its ride left behind', async () => {
    const phone = await startPhone();
    phone.server.on(/samples$/, new Refusal('server_error'));
    await addSamples(phone, 'today');
    await startRideInSos(phone, {
      id: 'today',
      title: 'Club run',
      solo: false,
    });
    await phone.clock.skip(0);
    expect(tried(phone).filter(name => name !== 'samples')).toEqual([
      'start',
      'sos',
    ]);
  });

  test('is sent even when its Start was refused', async () => {
    const phone = await startPhone();
    phone.server.on(/start$/, new Refusal('forbidden'));
    await startRideInSos(phone);
    await phone.clock.skip(0);
    expect(tried(phone)).toContain('sos');
  });

  test('is tried every three seconds and never given up, even when refused', async () => {
    const phone = await startPhone();
    phone.server.on('POST /rides/today/sos', new Refusal('not_found'));
    await queueSos(phone.runtime, 'today');
    await phone.clock.skip(5 * MINUTE_MS);
    expect(tried(phone).length).toBeGreaterThanOrEqual(100);
  });

  test('that is refused does not block one on another ride', async () => {
    const phone = await startPhone();
    phone.server.on('POST /rides/today/sos', new Refusal('not_found'));
    await queueSos(phone.runtime, 'today');
    await queueSos(phone.runtime, 'next');
    await phone.clock.skip(3 * SECOND_MS);
    expect(phone.server.callsTo('POST /rides/next/sos')).toHaveLength(1);
  });
});
