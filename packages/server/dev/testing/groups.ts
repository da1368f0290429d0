// Groups for tests, made through the API.

import { randomUUID } from 'node:crypto';
import type { Group, NewGroup } from '@softpedal/shared';
import type { TestRider } from './riders';

export async function joinGroup(rider: TestRider, group: Group): Promise<void> {
  await rider.api
    .post('/groups/join')
    .send({ inviteCode: group.inviteCode })
    .expect(200);
}

/** A private group, as its admin saw it before the members joined. */
export async function newGroup(
  admin: TestRider,
  members: TestRider[] = [],
  fields: Partial<NewGroup> = {}
): Promise<Group> {
  const { body: group } = await admin.api
    .post('/groups')
    .send({
      id: randomUUID(),
      name: 'Harbour Wheelers',
      description: 'Steady miles and good coffee.',
      visibility: 'private',
      ...fields,
    })
    .expect(201);
  for (const member of members) await joinGroup(member, group);
  return group;
}

export async function promote(
  admin: TestRider,
  group: Group,
  member: TestRider
): Promise<void> {
  await admin.api
    .patch(`/groups/${group.id}/members/${member.id}`)
    .send({ role: 'admin' })
    .expect(200);
}

export async function leaveGroup(
  rider: TestRider,
  group: Group
): Promise<void> {
  await rider.api.post(`/groups/${group.id}/leave`).expect(204);
}

export async function removeMember(
  admin: TestRider,
  group: Group,
  member: TestRider
): Promise<void> {
  await admin.api
    .delete(`/groups/${group.id}/members/${member.id}`)
    .expect(204);
}
