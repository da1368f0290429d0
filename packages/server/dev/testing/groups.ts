// Groups and their posts for tests, made through the API.

import { randomUUID } from 'node:crypto';
import type {
  Group,
  NewGroup,
  NewPost,
  Post,
  Ride,
  Sample,
} from '@softpedal/shared';
import type { TestRider } from './riders';
import { lineSamples, press, rideUnderway, uploadSamples } from './rides';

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

export async function newPost(
  author: TestRider,
  group: Pick<Group, 'id'>,
  fields: Partial<NewPost> = { caption: 'What a morning' }
): Promise<Post> {
  const { body } = await author.api
    .post(`/groups/${group.id}/posts`)
    .send({ id: randomUUID(), ...fields })
    .expect(201);
  return body;
}

/** A ride that the rider has finished, with a track to share or to count. */
export async function riddenRide(
  rider: TestRider,
  samples: Sample[] = lineSamples()
): Promise<Ride> {
  const ride = await rideUnderway(rider);
  await uploadSamples(rider, ride, samples);
  return press(rider, ride, 'finish');
}
