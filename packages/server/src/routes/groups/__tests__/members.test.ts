import { PAGE_SIZE, type Member } from '@softpedal/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  joinGroup,
  leaveGroup,
  newGroup,
  promote,
  removeMember,
} from '../../../../dev/testing/groups';
import { newPhoto } from '../../../../dev/testing/media';
import { kindsPushedTo } from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import { block } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { leaveAllGroups } from '../../../services/groups/membership/leaving';

const server = await startTestServer();
const ben = await newRider(server, 'Ben Okafor');
const cara = await newRider(server, 'Cara Lund');
const stranger = await newRider(server);

let owner;
beforeEach(async () => {
  owner = await newRider(server, 'Zoë Marsh');
});

test('members are listed by name, admins first', async () => {
  const group = await newGroup(owner, [cara, ben]);
  const { body } = await ben.api.get(`/groups/${group.id}/members`);
  expect(body.items).toMatchObject([
    { displayName: 'Zoë Marsh', role: 'admin' },
    { displayName: 'Ben Okafor', role: 'member' },
    { displayName: 'Cara Lund', role: 'member' },
  ]);
});

test('a member is found by name without its accents', async () => {
  const group = await newGroup(owner, [ben]);
  const { body } = await ben.api.get(`/groups/${group.id}/members?q=zoe`);
  expect(body.items).toMatchObject([{ userId: owner.id }]);
});

test('pages hold each member once, though their long names are alike', async () => {
  const crowd = await Promise.all(
    Array.from({ length: PAGE_SIZE + 2 }, () =>
      newRider(server, '輪'.repeat(80))
    )
  );
  const path = `/groups/${(await newGroup(owner, crowd)).id}/members`;
  const { body: first } = await owner.api.get(path);
  const { body: second } = await owner.api
    .get(path)
    .query({ cursor: first.nextCursor });

  const listed: Member[] = [...first.items, ...second.items];
  expect(listed.map(member => member.userId).sort()).toEqual(
    [owner, ...crowd].map(rider => rider.id).sort()
  );
});

test('anyone can join a public group', async () => {
  const group = await newGroup(owner, [], { visibility: 'public' });
  const { body } = await ben.api.post(`/groups/${group.id}/join`).expect(200);
  expect(body).toMatchObject({ myRole: 'member', memberCount: 2 });
});

test('a private group cannot be joined without an invite', async () => {
  const group = await newGroup(owner);
  await stranger.api.post(`/groups/${group.id}/join`).expect(404);
});

test("a stranger can neither read nor change a public group's members", async () => {
  const group = await newGroup(owner, [ben], { visibility: 'public' });
  const path = `/groups/${group.id}/members`;
  await stranger.api.get(path).expect(404);
  await stranger.api
    .patch(`${path}/${ben.id}`)
    .send({ role: 'admin' })
    .expect(404);
  await stranger.api.delete(`${path}/${ben.id}`).expect(404);
});

test('a plain member can neither promote nor remove', async () => {
  const group = await newGroup(owner, [ben, cara]);
  const path = `/groups/${group.id}/members`;
  await ben.api.patch(`${path}/${ben.id}`).send({ role: 'admin' }).expect(403);
  await ben.api.delete(`${path}/${cara.id}`).expect(403);
});

test('a demoted admin no longer gets the invite code', async () => {
  const group = await newGroup(owner, [ben]);
  await promote(owner, group, ben);
  await owner.api
    .patch(`/groups/${group.id}/members/${ben.id}`)
    .send({ role: 'member' })
    .expect(200);
  const { body } = await ben.api.get(`/groups/${group.id}`).expect(200);
  expect(body).not.toHaveProperty('inviteCode');
});

test('another admin can neither demote nor remove the owner', async () => {
  const group = await newGroup(owner, [ben]);
  await promote(owner, group, ben);
  const path = `/groups/${group.id}/members/${owner.id}`;
  await ben.api.patch(path).send({ role: 'member' }).expect(403);
  await ben.api.delete(path).expect(403);
});

test('the last admin cannot leave', async () => {
  const group = await newGroup(owner, [ben]);
  const { body } = await owner.api
    .post(`/groups/${group.id}/leave`)
    .expect(409);
  expect(body.error.code).toBe('last_admin');
});

test('the last admin cannot become a plain member', async () => {
  const group = await newGroup(owner, [ben]);
  await owner.api
    .patch(`/groups/${group.id}/members/${owner.id}`)
    .send({ role: 'member' })
    .expect(409);
});

test('an owner who leaves passes the group to another admin', async () => {
  const group = await newGroup(owner, [cara, ben]);
  await promote(owner, group, ben);
  await leaveGroup(owner, group);
  const { body } = await ben.api.get(`/groups/${group.id}`);
  expect(body).toMatchObject({ ownerId: ben.id, memberCount: 2 });
});

test('of two admins who leave at once, one must stay', async () => {
  const group = await newGroup(owner, [ben, cara]);
  await promote(owner, group, ben);
  const answers = await Promise.all(
    [owner, ben].map(admin => admin.api.post(`/groups/${group.id}/leave`))
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([204, 409]);
});

test('a rider who left can come back with the same invite', async () => {
  const group = await newGroup(owner, [ben]);
  await leaveGroup(ben, group);
  await joinGroup(ben, group);
  await ben.api.get(`/groups/${group.id}`).expect(200);
});

test('a removed rider cannot come back with the invite that they kept', async () => {
  const group = await newGroup(owner, [ben]);
  await removeMember(owner, group, ben);
  const tryToJoin = () =>
    ben.api.post('/groups/join').send({ inviteCode: group.inviteCode });
  await tryToJoin().expect(403);
  expect((await tryToJoin()).body.error.code).toBe('removed_from_group');
});

test('a removed rider cannot walk back into a public group', async () => {
  const group = await newGroup(owner, [ben], { visibility: 'public' });
  await removeMember(owner, group, ben);
  await ben.api.post(`/groups/${group.id}/join`).expect(403);
});

test('a removal leaves the invite working for everyone else', async () => {
  const group = await newGroup(owner, [ben]);
  await removeMember(owner, group, ben);
  await cara.api
    .post('/groups/join')
    .send({ inviteCode: group.inviteCode })
    .expect(200);
});

test("a removed rider's open app is told to drop what it holds", async () => {
  const member = await newRider(server);
  const group = await newGroup(owner, [member]);
  const phone = await connect(server, member);
  await removeMember(owner, group, member);
  const { topics } = await phone.waitFor('changed', frame =>
    frame.topics.includes('posts')
  );
  expect(topics.toSorted()).toEqual([
    'groups',
    'posts',
    'rides',
    'routes',
    'stops',
    'threads',
  ]);
});

test('leaving every group makes the longest-standing member its owner', async () => {
  const leaver = await newRider(server);
  const group = await newGroup(leaver, [cara, ben]);
  await leaveAllGroups(server.context, leaver.id);
  const { body } = await cara.api.get(`/groups/${group.id}`);
  expect(body).toMatchObject({
    ownerId: cara.id,
    myRole: 'admin',
    memberCount: 2,
  });
});

test('leaving every group deletes one that is left empty', async () => {
  const leaver = await newRider(server);
  const group = await newGroup(leaver, [], { visibility: 'public' });
  await leaveAllGroups(server.context, leaver.id);
  await stranger.api.get(`/groups/${group.id}`).expect(404);
});

test('a blocked rider is offered no photo that they could not open', async () => {
  const dana = await newRider(server, 'Dana Holt');
  await dana.api
    .patch('/me')
    .send({ photoId: (await newPhoto(dana)).id })
    .expect(200);
  const group = await newGroup(dana, [ben]);
  await block(dana, ben);
  const { body } = await ben.api.get(`/groups/${group.id}/members?q=dana`);
  expect(body.items).toMatchObject([{ userId: dana.id, photoUrl: null }]);
});

describe('handing a group on', () => {
  const handOver = (rider, group, heir) =>
    rider.api.put(`/groups/${group.id}/owner`).send({ userId: heir.id });

  test('the owner chooses the heir', async () => {
    const group = await newGroup(owner, [ben, cara]);
    await handOver(owner, group, cara).expect(200);
    const { body } = await cara.api.get(`/groups/${group.id}`);
    expect(body).toMatchObject({ ownerId: cara.id, myRole: 'admin' });
  });

  test('another admin cannot', async () => {
    const group = await newGroup(owner, [ben]);
    await promote(owner, group, ben);
    await handOver(ben, group, ben).expect(403);
  });

  test('a chosen heir is told once', async () => {
    const heir = await newRider(server);
    const group = await newGroup(owner, [heir]);
    await handOver(owner, group, heir).expect(200);
    await handOver(owner, group, heir).expect(200);
    expect(await kindsPushedTo(server, heir)).toEqual(['groupHandedOver']);
  });

  test('the admin who inherits when the owner leaves is told', async () => {
    const heir = await newRider(server);
    const group = await newGroup(owner, [heir]);
    await promote(owner, group, heir);
    await leaveGroup(owner, group);
    expect(await kindsPushedTo(server, heir)).toEqual(['groupHandedOver']);
  });
});
