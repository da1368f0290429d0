import { DAY_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { importSampleRegion } from '../../sampleRegion';
import { signIn } from '../../testing/riders';
import { ridesListedFor } from '../../testing/rides';
import { startTestServer } from '../../testing/servers/testServer';
import { CLUB_ID } from '../club';
import { planOuting, sendClubOut } from '../outing';
import { demoEmail } from '../riders';
import { seedDemo } from '../seedDemo';

const server = await startTestServer();
await importSampleRegion(server.context);
const loop = await seedDemo(server);

async function listedForMaya(path: string) {
  const { api } = await signIn(server, demoEmail('maya'));
  return (await api.get(path).expect(200)).body.items;
}

async function goingNextSaturday() {
  const rides = await ridesListedFor(await signIn(server, demoEmail('maya')));
  const saturday = rides.find(
    ({ repeat, startsAt }) =>
      repeat && new Date(startsAt) > server.context.clock.now()
  );
  return saturday?.paceGroups.map(({ goingCount }) => goingCount);
}

test('the next Saturday has riders in three groups', async () => {
  expect(await goingNextSaturday()).toEqual([3, 4, 3]);
});

test('a second start adds nothing to the feed', async () => {
  await seedDemo(server);
  expect(await listedForMaya(`/groups/${CLUB_ID}/posts`)).toHaveLength(4);
});

test('an SOS on the live ride ends when its riders go home', async () => {
  const { id: rideId } = await planOuting(server, loop);
  const plan = { rideId, polyline: loop.polyline, fromM: 0 };
  const outing = await sendClubOut(server, plan);
  await outing.cause('sos');
  expect(await listedForMaya('/me/sos-alerts')).toHaveLength(1);
  await outing.bringHome();
  expect(await listedForMaya('/me/sos-alerts')).toEqual([]);
});

test('a start after two months away fills the next Saturday', async () => {
  server.skipTime(60 * DAY_MS);
  await seedDemo(server);
  expect(await goingNextSaturday()).toEqual([3, 4, 3]);
});
