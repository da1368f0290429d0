import { asSinglePage } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { acceptReceipts, PLUS } from '../../../../dev/testing/records/account';
import { press, showApp } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

const FREE = {
  ...PLUS,
  tier: 'free',
  source: null,
  status: null,
  renewsAt: null,
};

async function openSubscription(options = {}) {
  const phone = await startSignedInPhone(options);
  phone.server.on('GET /me/subscription', FREE);
  acceptReceipts(phone.server);
  await showApp(phone);
  await press('Settings');
  await press(/^Subscription/);
  return phone;
}

async function subscribeWhile(conditions) {
  const phone = await openSubscription();
  await press('Get Plus');
  await screen.findByText('Subscribe');
  await act(async () => phone.world.set(conditions));
  await press('Subscribe');
  return phone;
}

test('the subscription sets usage against the limits', async () => {
  await openSubscription();
  expect(await screen.findByText('250 MB of 1 GB')).toBeOnTheScreen();
});

test('with no signal the subscription still names the plan', async () => {
  const phone = await startSignedInPhone();
  phone.world.set({ airplaneMode: true });
  await showApp(phone);
  await press('Settings');
  await press(/^Subscription/);
  await screen.findByText("Can't connect");
  expect(screen.getByText('Your plan')).toBeOnTheScreen();
});

test('buying Plus returns to the screen that opened the Paywall', async () => {
  await subscribeWhile({});
  expect(await screen.findByText('Renews on 6 Feb 2027.')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /checkout was cancelled/],
  ['refused', /store refused the payment/],
  ['unreachable', /store cannot be reached/],
])(
  'a checkout that ends %s says so and sends nothing',
  async (store, message) => {
    const { server } = await subscribeWhile({ store });
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.callsTo('POST /me/subscription')).toEqual([]);
  }
);

test('a rider whose receipt is still on the phone cannot pay twice', async () => {
  await subscribeWhile({ airplaneMode: true });
  await screen.findByText(/Your purchase is safe/);
  expect(screen.queryByText('Subscribe')).toBeNull();
});

test('with nothing on sale the Paywall says that purchases are unavailable', async () => {
  await openSubscription({ device: { billing: { getPlans: async () => [] } } });
  await press('Get Plus');
  expect(
    await screen.findByText(/Purchases are unavailable/)
  ).toBeOnTheScreen();
});

test('a store that gives no prices is logged', async () => {
  const getPlans = () => Promise.reject(new Error('Down'));
  const { runtime } = await openSubscription({
    device: { billing: { getPlans } },
  });
  await press('Get Plus');
  await screen.findByText(/store cannot be reached/);
  expect(await runtime.device.log.read()).toContain(
    'ask the store for its plans'
  );
});

test('a photo can be deleted to free space', async () => {
  const { server } = await openSubscription();
  const photo = {
    id: 'cafe',
    kind: 'photo',
    sizeBytes: 2e6,
    createdAt: '2027-01-02T09:00:00Z',
  };
  server.on('GET /media', asSinglePage([photo]));
  server.on('DELETE /media/cafe', () =>
    server.on('GET /media', asSinglePage([]))
  );
  await press(/^Free up space/);
  await press('Delete the photo from 2 Jan 2027');
  expect(await screen.findByText('No photos or voice notes')).toBeOnTheScreen();
});
