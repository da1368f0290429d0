import { asSinglePage } from '@softpedal/shared';
import { screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  HILL,
  MILL,
  planThrough,
  sampleStop,
  SQUARE,
} from '../../../../dev/testing/records/routes';
import {
  startPlanningPhone,
  waypointsOn,
} from '../../../../dev/testing/routeBuilder';
import {
  openTab,
  press,
  showApp,
  tapMap,
} from '../../../../dev/testing/showApp';

function loopThrough(corners, changes) {
  const waypoints = [SQUARE, ...corners, SQUARE];
  return {
    ...planThrough(waypoints),
    waypoints,
    stop: sampleStop(),
    fitsLength: true,
    ...changes,
  };
}

const BY_MILL = loopThrough([MILL, HILL], {
  direction: 'north',
  via: 'Millby',
});
const BY_HILL = loopThrough([HILL, MILL], { direction: 'east', via: 'Hillby' });

async function findLoops(
  answer = asSinglePage([BY_MILL, BY_HILL]),
  position = SQUARE
) {
  const phone = await startPlanningPhone({
    world: { position, locationPermission: 'always' },
  });
  phone.server.on('POST /routes/loops', answer);
  await showApp(phone);
  await openTab('Routes');
  await press('Find a loop');
  return phone;
}

async function lastAsked({ server }) {
  await screen.findByText('North by Millby');
  return server.callsTo('POST /routes/loops').at(-1).body;
}

test('the loop that I choose opens in the builder', async () => {
  const phone = await findLoops();
  await press(/East by Hillby/, 'radio');
  await press('Use this loop');
  expect(waypointsOn(phone)).toEqual(BY_HILL.waypoints);
});

test('Others asks for loops unlike those shown', async () => {
  const phone = await findLoops();
  await screen.findByText('North by Millby');
  await press('Others');
  expect(await lastAsked(phone)).toMatchObject({
    seed: 1,
    unlike: [BY_MILL.polyline, BY_HILL.polyline],
  });
});

test('with no fix, a tap on the map is the start', async () => {
  const phone = await findLoops(undefined, null);
  await screen.findByText(/Where do you start/);
  await tapMap(MILL);
  expect((await lastAsked(phone)).start).toEqual(MILL);
});

test('loops of another length are offered as the nearest', async () => {
  await findLoops(asSinglePage([{ ...BY_MILL, fitsLength: false }]));
  expect(await screen.findByText(/no loop of 50 km/)).toBeOnTheScreen();
});

test('a start off the map names the area that it covers', async () => {
  await findLoops(new Refusal('waypoint_off_map', { area: 'Isle of Merrow' }));
  expect(await screen.findByText(/covers Isle of Merrow/)).toBeOnTheScreen();
});
