import { Refusal } from '../../../dev/testing/fakeServer';
import { acceptReceipts } from '../../../dev/testing/records/account';
import { startSignedInPhone } from '../../../dev/testing/testPhone';
import { selectUser } from '../../store/account';
import { buyPlan, restorePurchase } from '../purchases';

const tierOn = phone => selectUser(phone.runtime.store.getState()).tier;
const buy = phone => buyPlan(phone.runtime, 'plus.monthly');

async function startShopper(options = {}) {
  const phone = await startSignedInPhone(options);
  acceptReceipts(phone.server);
  return phone;
}

test("the store's word alone does not make the rider Plus", async () => {
  const phone = await startShopper();
  phone.world.set({ airplaneMode: true });
  expect([await buy(phone), tierOn(phone)]).toEqual(['waiting', 'free']);
});

test('a receipt that did not reach the server survives a relaunch', async () => {
  const killed = await startShopper();
  killed.world.set({ airplaneMode: true });
  await buy(killed);
  const phone = await killed.relaunch();
  phone.world.set({ airplaneMode: false });
  await phone.clock.skip(15_000);
  expect(tierOn(phone)).toBe('plus');
});

test('a receipt that the server could not verify yet is sent again', async () => {
  const phone = await startShopper();
  phone.server.on('POST /me/subscription', new Refusal('store_unavailable'));
  await buy(phone);
  acceptReceipts(phone.server);
  await phone.clock.skip(15_000);
  expect(tierOn(phone)).toBe('plus');
});

test('a refused receipt is not sent again', async () => {
  const phone = await startShopper();
  phone.server.on('POST /me/subscription', new Refusal('receipt_refused'));
  await buy(phone);
  await phone.clock.skip(60_000);
  expect(phone.server.callsTo('POST /me/subscription')).toHaveLength(1);
});

test('a payment made as the app was killed is found at the next launch', async () => {
  const billing = {
    purchase: () => new Promise(() => undefined),
    status: async () => ({ status: 'active', receipt: 'paid' }),
  };
  const killed = await startShopper({ device: { billing } });
  buy(killed);
  await killed.runtime.flush();
  const phone = await killed.relaunch();
  await phone.clock.skip(1000);
  expect(tierOn(phone)).toBe('plus');
});

test('restoring hands an earlier purchase to the server', async () => {
  const phone = await startShopper();
  await phone.runtime.device.billing.purchase('plus.yearly');
  await restorePurchase(phone.runtime);
  expect(tierOn(phone)).toBe('plus');
});
