import { randomUUID } from 'node:crypto';
import type { ReportKind } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newChatClub, say } from '../../../../dev/testing/chat';
import { newPost } from '../../../../dev/testing/groups';
import { newRider, type TestRider } from '../../../../dev/testing/riders';
import { block } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
const { group, channel, ana, ben, cat } = await newChatClub(server);
const stranger = await newRider(server);
const targets = {
  message: await say(ben, channel),
  post: await newPost(ben, group),
  rider: ben,
};

const report = (
  reporter: TestRider,
  kind: ReportKind,
  id: string = randomUUID()
) =>
  reporter.api
    .post('/reports')
    .send({ id, kind, targetId: targets[kind].id, reason: 'spam' });

test.each(['message', 'post', 'rider'] as const)(
  'a member can report a %s',
  async kind => {
    const { body } = await report(ana, kind).expect(201);
    expect(body).toMatchObject({
      kind,
      targetId: targets[kind].id,
      reason: 'spam',
    });
  }
);

test.each(['message', 'post'] as const)(
  'a stranger cannot report a %s',
  async kind => {
    await report(stranger, kind).expect(404);
  }
);

test('reporting the same thing again gives the first report', async () => {
  const { body: first } = await report(ana, 'post').expect(201);
  expect((await report(ana, 'post')).body).toEqual(first);
});

test("someone else's report id is refused", async () => {
  const { body } = await report(ana, 'rider');
  await report(stranger, 'rider', body.id).expect(409);
});

test('a message can still be reported after blocking its sender', async () => {
  await block(cat, ben);
  await report(cat, 'message').expect(201);
});
