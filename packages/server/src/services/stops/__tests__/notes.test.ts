import { encodeLine } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { loadTinyFeatures } from '../../../../dev/testing/maps/features';
import { leaveGroup, newGroup } from '../../../../dev/testing/groups';
import { at } from '../../../../dev/testing/maps/tinyMaps';
import { newRider } from '../../../../dev/testing/riders';
import { joinRide, newRide } from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const SATURDAY = '2027-01-09T10:00:00Z';
const polyline = encodeLine([at(0, 0), at(2000, 0)]);

const loadCafes = cafes =>
  loadTinyFeatures(server.context, map => {
    map.way(
      [
        [0, 0],
        [2000, 0],
      ],
      { highway: 'tertiary' }
    );
    cafes.forEach((tags, index) =>
      map.node([1000, 10 + 10 * index], { amenity: 'cafe', ...tags })
    );
  });

await loadCafes([
  { name: 'Alder Newsagents', opening_hours: 'Mo-Su 06:00-18:00; PH off' },
  { name: 'Tea Room', phone: '01632 960001' },
  { name: 'Farm' },
]);

let maya, tom, stranger, group, newsagent, teaRoom, farm;
beforeEach(async () => {
  [maya, tom, stranger] = await Promise.all([
    newRider(server),
    newRider(server),
    newRider(server),
  ]);
  group = await newGroup(maya, [tom]);
  [newsagent, teaRoom, farm] = (
    await maya.api.get('/pois').query(at(1000, 0))
  ).body.items;
});

const notePath = stop => `/pois/${stop.id}/notes/${group.id}`;
const note = (stop, fields) =>
  tom.api.put(notePath(stop)).send(fields).expect(200);
const seenBy = async (rider, stop, when = SATURDAY) =>
  (await rider.api.get(`/pois/${stop.id}`).query({ at: when }).expect(200))
    .body;

async function bestStop(fields = {}) {
  const { body } = await maya.api
    .post('/pois/along')
    .send({ polyline, startsAt: SATURDAY, ...fields });
  return body.items.find(stop => stop.recommendation?.rank === 1).name;
}

test('a holiday of the stop’s own state closes it', async () => {
  const corpusChristiInHesse = '2027-05-27T10:00:00Z';
  const { opening } = await seenBy(maya, newsagent, corpusChristiInHesse);
  expect(opening.state).toBe('closed');
});

test('a tea room is a better stop than the open newsagent beside it', async () => {
  expect(await bestStop()).toBe('Tea Room');
});

test('a stop that the group knows is better still', async () => {
  await note(farm, { remark: 'Racks at the back' });
  expect(await bestStop()).toBe('Farm');
});

test('a stop with no room for all who are going is not recommended', async () => {
  await note(farm, { seats: 1 });
  const ride = await newRide(maya);
  await joinRide(tom, ride);
  expect(await bestStop({ rideId: ride.id })).toBe('Tea Room');
});

test('what one member notes outranks the map for the others', async () => {
  await note(teaRoom, {
    hours: { Sa: { from: '09:00', to: '16:00' } },
    phone: '07700 900123',
  });
  expect(await seenBy(maya, teaRoom)).toMatchObject({
    phone: '07700 900123',
    opening: { state: 'open' },
    notes: [{ groupName: group.name, author: { id: tom.id } }],
  });
});

test('a stranger sees only the map', async () => {
  const before = await seenBy(stranger, teaRoom);
  await note(teaRoom, { hours: { Sa: 'closed' }, phone: '07700 900123' });
  expect(await seenBy(stranger, teaRoom)).toEqual(before);
});

test('a stranger can neither write nor delete a note', async () => {
  await stranger.api.put(notePath(farm)).send({}).expect(404);
  await stranger.api.delete(notePath(farm)).expect(404);
});

test('a note stays with the group when its author leaves', async () => {
  await note(farm, { seats: 20 });
  await leaveGroup(tom, group);
  expect((await seenBy(tom, farm)).notes).toEqual([]);
  expect((await seenBy(maya, farm)).notes).toHaveLength(1);
});

test('deleting a note brings back the map’s hours', async () => {
  await note(newsagent, { hours: { Sa: 'closed' } });
  await maya.api.delete(notePath(newsagent)).expect(204);
  expect((await seenBy(maya, newsagent)).opening.state).toBe('open');
});

test('a time that no clock shows is refused', async () => {
  const hours = { Sa: { from: '09:00', to: '25:00' } };
  await tom.api.put(notePath(farm)).send({ hours }).expect(400);
});

test('a new map that lacks them keeps the noted and the planned stops', async () => {
  await note(farm, { seats: 20 });
  await savedRoute(maya, { polyline, stopIds: [newsagent.id] });
  await loadCafes([]);
  expect((await seenBy(maya, farm)).notes).toHaveLength(1);
  expect((await seenBy(maya, newsagent)).name).toBe('Alder Newsagents');
});
