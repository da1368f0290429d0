import { metresBetween } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  CLUB_RUN,
  startClubRun,
} from '../../../../dev/testing/records/recording';
import {
  RIDE_ID,
  sampleRide,
  STARTING_NOW,
} from '../../../../dev/testing/records/rides';
import {
  safetyServer,
  sampleZone,
} from '../../../../dev/testing/records/safety';
import { press, showApp } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

const DOOR = { lat: 50.123456789, lng: 8.987654321 };

async function openZones(zones = []) {
  const phone = await startSignedInPhone({ server: safetyServer({ zones }) });
  await showApp(phone);
  await press('Settings');
  await press(/Security zones/);
  return phone;
}

async function fire(label, event, ...details) {
  const target = await screen.findByLabelText(label);
  await act(async () => fireEvent(target, event, ...details));
}

test('the pressed point is neither sent nor stored', async () => {
  const { disk, runtime, server } = await openZones();
  await fire('Map', 'longPress', DOOR);
  await press('Save zone');
  await runtime.flush();
  expect(
    metresBetween(DOOR, server.callsTo('POST /zones')[0].body)
  ).toBeLessThan(101);
  expect(
    JSON.stringify([server.calls, ...disk.values, ...disk.files])
  ).not.toContain(String(DOOR.lat));
});

test.each([
  ['with', false, /You are now hidden/],
  ['without', true, /others may still see where you were/],
])(
  'a zone saved %s a signal says whether it hides the rider yet',
  async (_, airplaneMode, words) => {
    const { world } = await openZones();
    await press('Add a zone where I am');
    await act(async () => world.set({ airplaneMode }));
    await press('Save zone');
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
);

test('the circle on the map is the one that is saved', async () => {
  const { server } = await openZones();
  await press('Add a zone where I am');
  await fire('Radius', 'valueChange', 650);
  const [{ center }] = screen.getByLabelText('Map').props.circles;
  await press('Save zone');
  expect(server.callsTo('POST /zones')[0].body).toMatchObject({
    ...center,
    radiusM: 650,
  });
});

test('a zone that the server refuses says why', async () => {
  const { server } = await openZones();
  server.on('POST /zones', new Refusal('zone_limit'));
  await fire('Map', 'longPress', DOOR);
  await press('Save zone');
  expect(
    await screen.findByText('A change was not saved: Maximum five zones')
  ).toBeOnTheScreen();
});

test('a screen reader can delete a zone', async () => {
  const home = sampleZone();
  const { server } = await openZones([home]);
  const row = await screen.findByRole('button', { name: /200 m radius/ });
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    })
  );
  expect(server.callsTo(`DELETE /zones/${home.id}`)).toHaveLength(1);
});

test('a zone that Start offered leads back to the ride once saved', async () => {
  const server = safetyServer();
  server.on(
    `GET /rides/${RIDE_ID}`,
    sampleRide({ ...STARTING_NOW, visibility: 'public' })
  );
  const phone = await startSignedInPhone({ server, world: { position: DOOR } });
  await showApp(phone, `softpedal://rides/${RIDE_ID}`);
  await press('Start');
  await press('Add a zone here');
  await press('Save zone');
  await press('Start');
  expect(await screen.findByText('Drop regroup')).toBeOnTheScreen();
});

test('a regroup point inside a zone is not shown unless the rider agrees', async () => {
  const confirm = jest.fn(async () => false);
  const server = safetyServer({ zones: [sampleZone()] });
  const phone = await startClubRun({
    server,
    device: { dialogs: { confirm } },
  });
  await showApp(phone, `softpedal://rides/${CLUB_RUN.id}/live`);
  await act(() => phone.clock.skip(3000));
  await press('Drop regroup');
  await press('Here');
  expect(confirm.mock.calls).toMatchObject([
    [{ title: 'Inside your security zone' }],
  ]);
  expect(
    server.calls.filter(({ route }) => /^POST .*regroup/.test(route))
  ).toEqual([]);
});
