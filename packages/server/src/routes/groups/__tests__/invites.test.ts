import { DAY_MS, MINUTE_MS, inviteCodeIn } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  joinGroup,
  newGroup,
  removeMember,
} from '../../../../dev/testing/groups';
import {
  newRider,
  visitor,
  type TestRider,
} from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer(
  {},
  { PUBLIC_URL: 'https://rides.example.org' }
);
let admin: TestRider;
let ben: TestRider;

// Fresh riders, because some tests skip past a token's life.
beforeEach(async () => {
  [admin, ben] = await Promise.all([newRider(server), newRider(server)]);
});

const join = (rider: TestRider, inviteCode?: string) =>
  rider.api.post('/groups/join').send({ inviteCode });
const reset = (rider: TestRider, groupId: string) =>
  rider.api.post(`/groups/${groupId}/invite/reset`);

test("the link is the code under the server's public address", async () => {
  const group = await newGroup(admin);
  expect(group.inviteUrl).toBe(
    `https://rides.example.org/join/${group.inviteCode}`
  );
});

test('a rider who scans the link joins as a member', async () => {
  const group = await newGroup(admin);
  const { body } = await join(ben, inviteCodeIn(group.inviteUrl!)!).expect(200);
  expect(body).toMatchObject({ id: group.id, myRole: 'member' });
});

test('a code works in lower case and with spaces', async () => {
  const group = await newGroup(admin);
  await join(ben, [...group.inviteCode!.toLowerCase()].join(' ')).expect(200);
});

test('a plain member is not given the invite', async () => {
  const group = await newGroup(admin);
  const { text } = await join(ben, group.inviteCode).expect(200);
  expect(text).not.toContain(group.inviteCode);
});

test('joining twice at once counts once', async () => {
  const group = await newGroup(admin);
  await Promise.all([joinGroup(ben, group), joinGroup(ben, group)]);
  const { body } = await ben.api.get(`/groups/${group.id}`);
  expect(body.memberCount).toBe(2);
});

test('an admin who opens their own invite stays an admin', async () => {
  const group = await newGroup(admin);
  expect((await join(admin, group.inviteCode)).body.myRole).toBe('admin');
});

test.each(['ABCDEFGHJK', 'not a code'])('"%s" is no invite', async code => {
  const { body } = await join(ben, code).expect(404);
  expect(body.error.code).toBe('invite_unknown');
});

test('an invite still works late on its fourteenth day', async () => {
  const group = await newGroup(admin);
  server.skipTime(14 * DAY_MS - 10 * MINUTE_MS);
  await join(await newRider(server), group.inviteCode).expect(200);
});

test('an invite expires after 14 days', async () => {
  const group = await newGroup(admin);
  server.skipTime(14 * DAY_MS);
  await join(await newRider(server), group.inviteCode).expect(410);
});

test('a reset replaces the old code', async () => {
  const group = await newGroup(admin);
  const { body: renewed } = await reset(admin, group.id).expect(200);
  await join(ben, group.inviteCode).expect(404);
  await join(ben, renewed.inviteCode).expect(200);
});

test('a reset starts the 14 days again', async () => {
  const group = await newGroup(admin);
  server.skipTime(MINUTE_MS);
  const { body: renewed } = await reset(admin, group.id);
  expect(
    Date.parse(renewed.inviteExpiresAt) - Date.parse(group.inviteExpiresAt!)
  ).toBeGreaterThanOrEqual(MINUTE_MS);
});

test('only an admin can reset the code', async () => {
  const group = await newGroup(admin, [ben]);
  await reset(ben, group.id).expect(403);
  await reset(await newRider(server), group.id).expect(404);
});

test('a new invite lets a removed rider back in', async () => {
  const group = await newGroup(admin, [ben]);
  await removeMember(admin, group, ben);
  const { body: renewed } = await reset(admin, group.id);
  await join(ben, renewed.inviteCode).expect(200);
});

test('the app can preview an invite before sign-in', async () => {
  const group = await newGroup(admin, [ben]);
  const { body } = await visitor(server)
    .get(`/invites/${group.inviteCode}`)
    .expect(200);
  expect(body).toMatchObject({
    groupId: group.id,
    name: group.name,
    memberCount: 2,
    expiresAt: group.inviteExpiresAt,
  });
});

describe('the landing page', () => {
  const open = (code?: string) => visitor(server).get(`/join/${code}`);

  test('opens the invite in the app', async () => {
    const { inviteCode } = await newGroup(admin);
    const { text } = await open(inviteCode!.toLowerCase()).expect(200);
    expect(text).toContain(`href="softpedal://join/${inviteCode}"`);
  });

  test('shows a name full of HTML as text', async () => {
    const markup = '"></title><script>alert(1)</script>';
    const group = await newGroup(admin, [], {
      name: markup,
      description: markup,
    });
    const { text } = await open(group.inviteCode);
    expect(text).toContain('<h1>Join &quot;&gt;&lt;/title&gt;&lt;script&gt;');
    expect(text).not.toContain('<script');
  });

  test('shows a name that looks like a placeholder as it was typed', async () => {
    const name = '{{name}} $t(invitePage.open) $$';
    const group = await newGroup(admin, [], { name });
    expect((await open(group.inviteCode)).text).toContain(
      `<h1>Join ${name}</h1>`
    );
  });

  test('says that an invite has expired, without naming its group', async () => {
    const group = await newGroup(admin);
    server.skipTime(14 * DAY_MS);
    const { text } = await open(group.inviteCode).expect(410);
    expect(text).toContain('This invite has expired');
    expect(text).not.toContain(group.name);
  });

  test('says what to do about a broken link', async () => {
    const { text } = await open('ABC%00')
      .expect(404)
      .expect('Content-Type', /html/);
    expect(text).toContain('Ask whoever invited you');
  });
});
