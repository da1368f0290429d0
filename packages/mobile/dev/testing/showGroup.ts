// Opens the app on a group's page.

import {
  asSinglePage,
  type Group,
  type Post,
  type User,
} from '@softpedal/shared';
import { GROUP_ID, sampleGroup, sampleMember } from './records/groups';
import { TOM } from './records/rides';
import { press, showApp } from './showApp';
import {
  MAYA,
  serverFor,
  startSignedInPhone,
  type TestPhone,
} from './testPhone';

export const GROUP_PATH = `/groups/${GROUP_ID}`;

export const AS_MEMBER: Partial<Group> = { myRole: 'member', ownerId: TOM.id };

export async function showGroup(
  changes: Partial<Group> = {},
  { posts = [], user = MAYA }: { posts?: Post[]; user?: User } = {}
): Promise<TestPhone> {
  const group = sampleGroup(changes);
  const server = serverFor(user);
  server.on('GET /groups', asSinglePage([group]));
  server.on(`GET ${GROUP_PATH}`, group);
  server.on(`PATCH ${GROUP_PATH}`, group);
  server.on(`GET ${GROUP_PATH}/posts`, asSinglePage(posts));
  server.on(
    `GET ${GROUP_PATH}/members`,
    asSinglePage([sampleMember(MAYA, 'admin'), sampleMember(TOM)])
  );
  const phone = await startSignedInPhone({ server, user });
  await showApp(phone);
  await press('Groups');
  await press(new RegExp(group.name));
  return phone;
}
