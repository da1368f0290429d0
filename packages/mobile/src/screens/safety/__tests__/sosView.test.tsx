import { MINUTE_MS, SOS_REFRESH_MS } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { press, showApp } from '../../../../dev/testing/showApp';
import { startPhone } from '../../../../dev/testing/testPhone';

const LIVE = 'GET /sos/abc123/live';
const VIEW = {
  riderName: 'Maya Reed',
  alertedAt: '2027-01-07T08:58:00.000Z',
  status: 'located',
  position: { lat: 50, lng: 8, ageMs: 4000, address: 'Mill Lane' },
};

async function openLinkSignedOut() {
  const phone = await startPhone();
  phone.server.on(LIVE, VIEW);
  await showApp(phone, 'softpedal://sos/abc123');
  await screen.findByText('Maya Reed needs help');
  return phone;
}

test('a link leads to the rider with no account', async () => {
  const { world } = await openLinkSignedOut();
  await press('Open in maps');
  expect(world.get().handovers).toEqual([
    { to: 'maps', text: 'Maya Reed 50,8' },
  ]);
});

test('the position goes by itself once the rider is inside a zone', async () => {
  const { clock, server } = await openLinkSignedOut();
  server.on(LIVE, { ...VIEW, status: 'hidden', position: null });
  await act(() => clock.skip(SOS_REFRESH_MS));
  expect(await screen.findByText(/Their position is hidden/)).toBeOnTheScreen();
  expect(screen.queryByText('Near Mill Lane')).toBeNull();
});

test('with no signal the position stays, and goes on ageing', async () => {
  const { clock, world } = await openLinkSignedOut();
  world.set({ airplaneMode: true });
  await act(() => clock.skip(2 * MINUTE_MS));
  expect(
    await screen.findByText('Last known position, from 2 min ago')
  ).toBeOnTheScreen();
});

test('with no signal the address comes before the warning', async () => {
  const { clock, world } = await openLinkSignedOut();
  world.set({ airplaneMode: true });
  await act(() => clock.skip(SOS_REFRESH_MS));
  await screen.findByText(/may be out of date/);
  const [first] = screen.getAllByText(/Near Mill Lane|may be out of date/);
  expect(first).toHaveTextContent('Near Mill Lane');
});

test('a link that expires while open shows the rider no more', async () => {
  const { clock, server } = await openLinkSignedOut();
  server.on(LIVE, new Refusal('link_expired'));
  await act(() => clock.skip(SOS_REFRESH_MS));
  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
  expect(screen.queryByText('Near Mill Lane')).toBeNull();
});
