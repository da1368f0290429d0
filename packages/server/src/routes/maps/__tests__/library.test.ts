import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { leaveGroup, newGroup } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import { newRide } from '../../../../dev/testing/rides';
import { routeRequest, savedRoute } from '../../../../dev/testing/routes';
import { block } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

/** Route n is n km long, climbs 10n m and has had n % 7 riders. */
async function riderWithRoutes(count, visibility = 'private') {
  const rider = await newRider(server);
  const rows = Array.from({ length: count }, (_, n) => ({
    id: randomUUID(),
    ownerId: rider.id,
    name: String(n),
    visibility,
    polyline: '',
    thumbnail: '',
    waypoints: '[]',
    elevations: '[]',
    steps: '[]',
    notes: '[]',
    distanceM: n * 1000,
    gainM: n * 10,
    riderCount: n % 7,
    createdAt: new Date(Date.UTC(2026, 0, 1 + (n % 9))),
  }));
  await server.context.db.insertInto('routes').values(rows).execute();
  return rider;
}

async function listed(rider, query = {}) {
  const { body } = await rider.api.get('/routes').query(query).expect(200);
  if (!body.nextCursor) return body.items;
  return [
    ...body.items,
    ...(await listed(rider, { ...query, cursor: body.nextCursor })),
  ];
}

const save = (rider, fields) =>
  rider.api.post('/routes').send(routeRequest(fields));
const communityIds = async rider =>
  (await listed(rider, { scope: 'community' })).map(route => route.id);

test('a saved route is listed with our figures, not the caller’s', async () => {
  const rider = await newRider(server);
  const { id } = await savedRoute(rider, {
    elevations: [0, 50],
    distanceM: 1,
    gainM: 1,
    estSeconds: 1,
  });
  expect(await listed(rider)).toMatchObject([
    {
      id,
      distanceM: 11_120,
      gainM: 50,
      estSeconds: 2302,
      owner: { id: rider.id },
    },
  ]);
});

test.each([
  ['no line', { polyline: undefined }],
  ['one waypoint', { waypoints: [{ lat: 50, lng: 8 }] }],
  ['a line that is no polyline', { polyline: 'not a line' }],
  ['a line that never ends a number', { polyline: '~'.repeat(999) }],
  ['too few heights', { elevations: [1] }],
  ['impossible heights', { elevations: [0, 1e30] }],
])('a route with %s is refused', async (_, fields) => {
  const { body } = await save(await newRider(server), fields);
  expect(body.error.code).toBe('invalid_input');
});

test('two saves at once at 9 routes give 10', async () => {
  const rider = await riderWithRoutes(9);
  const answers = await Promise.all([save(rider), save(rider)]);
  expect(answers.map(answer => answer.status).sort()).toEqual([201, 402]);
  expect(await listed(rider)).toHaveLength(10);
});

test('repeating the save that reached the limit is harmless', async () => {
  const rider = await riderWithRoutes(9);
  const route = await savedRoute(rider);
  expect(await savedRoute(rider, { id: route.id })).toEqual(route);
});

test('routes stay editable past the limit', async () => {
  const rider = await riderWithRoutes(12);
  const [{ id }] = await listed(rider);
  const { body } = await rider.api
    .patch(`/routes/${id}`)
    .send({ name: 'Hilly' });
  expect(body.name).toBe('Hilly');
});

test('deleting a route makes room for another', async () => {
  const rider = await riderWithRoutes(10);
  const [{ id }] = await listed(rider);
  await rider.api.delete(`/routes/${id}`).expect(204);
  await save(rider).expect(201);
});

test('the id of someone else’s route is refused', async () => {
  const { id } = await savedRoute(await newRider(server));
  const { body } = await save(await newRider(server), { id });
  expect(body.error.code).toBe('id_taken');
});

test('the community sees public routes alone', async () => {
  const [owner, other] = [await newRider(server), await newRider(server)];
  const open = await savedRoute(owner, { visibility: 'public' });
  const secret = await savedRoute(owner);
  expect(await communityIds(other)).toContain(open.id);
  expect(await communityIds(other)).not.toContain(secret.id);
  await other.api.get(`/routes/${secret.id}`).expect(404);
});

test('a block hides a public route', async () => {
  const [owner, other] = [await newRider(server), await newRider(server)];
  const { id } = await savedRoute(owner, { visibility: 'public' });
  await block(owner, other);
  expect(await communityIds(other)).not.toContain(id);
  await other.api.get(`/routes/${id}`).expect(404);
});

test('only its owner changes or deletes a route', async () => {
  const { id } = await savedRoute(await newRider(server), {
    visibility: 'public',
  });
  const other = await newRider(server);
  await other.api.patch(`/routes/${id}`).send({ name: 'Mine' }).expect(403);
  await other.api.delete(`/routes/${id}`).expect(403);
});

test.each([
  [{ minDistanceM: 3000, maxGainM: 50 }],
  [{ maxDistanceM: 5000, minGainM: 30 }],
])('the filters %o apply together', async filters => {
  const routes = await listed(await riderWithRoutes(9), {
    ...filters,
    sort: 'distance',
  });
  expect(routes.map(route => route.name)).toEqual(['3', '4', '5']);
});

test.each([
  ['distance', route => route.distanceM],
  ['popularity', route => -route.riderCount],
  ['newest', route => -Date.parse(route.createdAt)],
])(
  'sorted by %s, the pages hold every route once, in order',
  async (sort, rank) => {
    const routes = await listed(await riderWithRoutes(70), { sort });
    expect(routes).toHaveLength(70);
    expect(new Set(routes.map(route => route.id)).size).toBe(70);
    expect(routes).toEqual(routes.toSorted((a, b) => rank(a) - rank(b)));
  }
);

describe('a route shared with a group', () => {
  let owner, member, stranger, group, route;
  beforeEach(async () => {
    [owner, member, stranger] = await Promise.all([
      newRider(server),
      newRider(server),
      newRider(server),
    ]);
    group = await newGroup(member, [owner]);
    route = await savedRoute(owner, { visibility: 'group', groupId: group.id });
  });

  test('is listed for its members', async () => {
    expect(await listed(member, { scope: 'groups' })).toMatchObject([
      { id: route.id, group: { name: group.name } },
    ]);
  });

  test('is hidden from everyone else', async () => {
    expect(await communityIds(stranger)).not.toContain(route.id);
    await stranger.api.get(`/routes/${route.id}`).expect(404);
  });

  test('takes a member’s ride, whose guests are not told of the group', async () => {
    await newRide(member, { routeId: route.id });
    const { body } = await stranger.api.get(`/routes/${route.id}`).expect(200);
    expect(body.group).toBeNull();
  });

  test('stays shared when it is renamed', async () => {
    await owner.api
      .patch(`/routes/${route.id}`)
      .send({ name: 'Hilly' })
      .expect(200);
    await member.api.get(`/routes/${route.id}`).expect(200);
  });

  test('is private again once its owner leaves', async () => {
    await leaveGroup(owner, group);
    await member.api.get(`/routes/${route.id}`).expect(404);
  });

  test('is private again once the group is deleted', async () => {
    await member.api.delete(`/groups/${group.id}`).expect(204);
    expect(await listed(owner)).toMatchObject([{ visibility: 'private' }]);
  });

  test('cannot come from outside the group', async () => {
    await save(stranger, { visibility: 'group', groupId: group.id }).expect(
      404
    );
  });
});
