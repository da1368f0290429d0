import { randomUUID } from 'node:crypto';
import { PAGE_SIZE, type Group } from '@softpedal/shared';
import { describe, expect, test } from 'vitest';
import { newGroup, promote } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const admin = await newRider(server);
const ben = await newRider(server);
const stranger = await newRider(server);

const idsOf = (groups: Group[]) => groups.map(group => group.id);

test("a group's founder is its owner and only member", async () => {
  expect(await newGroup(admin)).toMatchObject({
    ownerId: admin.id,
    myRole: 'admin',
    memberCount: 1,
  });
});

test("a new group takes its founder's time zone", async () => {
  const founder = await newRider(server);
  await founder.api.patch('/me').send({ timeZone: 'Pacific/Auckland' });
  expect((await newGroup(founder)).timeZone).toBe('Pacific/Auckland');
});

test('founding the same group twice changes nothing', async () => {
  const group = await newGroup(admin);
  expect(await newGroup(admin, [], { id: group.id })).toEqual(group);
});

test("someone else's id is refused", async () => {
  const { id } = await newGroup(admin);
  await stranger.api
    .post('/groups')
    .send({ id, name: 'Mine now', visibility: 'public' })
    .expect(409);
});

test('a name of spaces is refused', async () => {
  const { body } = await admin.api
    .post('/groups')
    .send({ id: randomUUID(), name: '  ', visibility: 'public' })
    .expect(400);
  expect(body.error.details.field).toBe('name');
});

test('an edit changes only what it names', async () => {
  const paceBands = [{ name: 'Steady', minKmh: 20, maxKmh: 24 }];
  const group = await newGroup(admin, [], { paceBands });
  const { body } = await admin.api
    .patch(`/groups/${group.id}`)
    .send({ weeklyGoalKm: 1200 });
  expect(body).toEqual({ ...group, paceBands, weeklyGoalKm: 1200 });
});

test('overlapping pace bands are refused', async () => {
  const group = await newGroup(admin);
  const paceBands = [
    { name: 'Steady', minKmh: 20, maxKmh: 25 },
    { name: 'Brisk', minKmh: 24, maxKmh: 28 },
  ];
  const { body } = await admin.api
    .patch(`/groups/${group.id}`)
    .send({ paceBands })
    .expect(400);
  expect(body.error.message).toBe('paceBands.1.minKmh: bandsOverlap');
});

test('a stranger can neither read nor change a private group', async () => {
  const path = `/groups/${(await newGroup(admin)).id}`;
  await stranger.api.get(path).expect(404);
  await stranger.api.patch(path).send({ visibility: 'public' }).expect(404);
  await stranger.api.delete(path).expect(404);
});

test('a stranger can read a public group, but not its invite', async () => {
  const group = await newGroup(admin, [], { visibility: 'public' });
  const { text } = await stranger.api.get(`/groups/${group.id}`).expect(200);
  expect(text).not.toContain(group.inviteCode);
});

test('a plain member cannot edit the group', async () => {
  const group = await newGroup(admin, [ben]);
  await ben.api.patch(`/groups/${group.id}`).send({ name: 'Ours' }).expect(403);
});

test('an admin who is not the owner cannot delete the group', async () => {
  const group = await newGroup(admin, [ben]);
  await promote(admin, group, ben);
  await ben.api.delete(`/groups/${group.id}`).expect(403);
});

test('a deleted group is gone for its members', async () => {
  const group = await newGroup(admin, [ben]);
  await admin.api.delete(`/groups/${group.id}`).expect(204);
  await ben.api.get(`/groups/${group.id}`).expect(404);
});

test('my groups are those that I am in', async () => {
  const rider = await newRider(server);
  const joined = await newGroup(admin, [rider]);
  await newGroup(admin, [], { visibility: 'public' });
  const { body } = await rider.api.get('/groups');
  expect(idsOf(body.items)).toEqual([joined.id]);
});

describe('Discover', () => {
  const discover = async (q: string, cursor?: string) =>
    (
      await ben.api
        .get('/groups')
        .query({ scope: 'discover', q, cursor })
        .expect(200)
    ).body;

  test('lists only public groups that I am not in', async () => {
    const name = 'Gravel Goats';
    const open = await newGroup(admin, [], { name, visibility: 'public' });
    await newGroup(admin, [ben], { name, visibility: 'public' });
    await newGroup(admin, [], { name, visibility: 'private' });
    expect(idsOf((await discover(name)).items)).toEqual([open.id]);
  });

  test('puts larger groups first', async () => {
    const fields = { name: 'Night Owls', visibility: 'public' } as const;
    const small = await newGroup(admin, [], fields);
    const large = await newGroup(admin, [stranger], fields);
    expect(idsOf((await discover('owls')).items)).toEqual([large.id, small.id]);
  });

  test('ignores case, accents and the order of words', async () => {
    const group = await newGroup(admin, [], {
      name: 'Vélo Café',
      visibility: 'public',
    });
    expect(idsOf((await discover(' CAFE  velo')).items)).toEqual([group.id]);
  });

  test('takes a percent sign as text', async () => {
    const group = await newGroup(admin, [], {
      name: 'The 20% Club',
      visibility: 'public',
    });
    expect(idsOf((await discover('%')).items)).toEqual([group.id]);
  });

  test('holds each group on one page only', async () => {
    const groups = await Promise.all(
      Array.from({ length: PAGE_SIZE + 2 }, async () =>
        newGroup(await newRider(server), [], {
          name: 'Tandems',
          visibility: 'public',
        })
      )
    );
    const first = await discover('tandems');
    const second = await discover('tandems', first.nextCursor);
    expect(idsOf([...first.items, ...second.items]).sort()).toEqual(
      idsOf(groups).sort()
    );
  });
});

test('of 21 groups founded at once by one rider, one is refused', async () => {
  const founder = await newRider(server);
  const found = () =>
    founder.api
      .post('/groups')
      .send({ id: randomUUID(), name: 'Wheelers', visibility: 'private' });
  const answers = await Promise.all(Array.from({ length: 21 }, found));
  const refusals = answers.flatMap(({ body }) => body.error?.code ?? []);
  expect(refusals).toEqual(['too_many_groups']);
});
