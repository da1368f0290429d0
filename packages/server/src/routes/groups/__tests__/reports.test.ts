import { randomUUID } from 'node:crypto';
import { HOUR_MS, type ReportKind } from '@softpedal/shared';
import { expect, test, vi } from 'vitest';
import { newChatClub, say } from '../../../../dev/testing/chat';
import { newPost } from '../../../../dev/testing/groups';
import { newRider, type TestRider } from '../../../../dev/testing/riders';
import { newRide } from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { block } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { mailOverdueReports } from '../../../services/moderation/reportMail';

const server = await startTestServer();
const { group, channel, ana, ben, cat } = await newChatClub(server);
const stranger = await newRider(server);
const route = await savedRoute(ben);
const targets = {
  message: await say(ben, channel),
  post: await newPost(ben, group),
  rider: ben,
  ride: await newRide(ben, {
    visibility: 'group',
    groupId: group.id,
    routeId: route.id,
  }),
  group,
  route,
};

const report = (
  reporter: TestRider,
  kind: ReportKind,
  id: string = randomUUID()
) =>
  reporter.api
    .post('/reports')
    .send({ id, kind, targetId: targets[kind].id, reason: 'spam' });

test.each(Object.keys(targets))('a member can report a %s', async kind => {
  const { body } = await report(ana, kind).expect(201);
  expect(body).toMatchObject({
    kind,
    targetId: targets[kind].id,
    reason: 'spam',
  });
});

test.each(['message', 'post', 'ride', 'group', 'route'] as const)(
  'a stranger cannot report a %s',
  async kind => {
    await report(stranger, kind).expect(404);
  }
);

const mailsAbout = ({ id }) =>
  server.mail.inbox.filter(mail => mail.text.includes(id));

test('a report is mailed to the operator', async () => {
  const { body } = await report(ana, 'post').expect(201);
  expect(mailsAbout(body)).toMatchObject([
    { to: 'hello@softpedal.example', subject: '[Report] post, spam' },
  ]);
});

test('a second report of a rider reaches the operator too', async () => {
  await report(ana, 'rider').expect(201);
  const id = randomUUID();
  await report(ana, 'rider', id).expect(201);
  expect(mailsAbout({ id })).toHaveLength(1);
});

test('a repeated call is one report', async () => {
  const { body } = await report(ana, 'post').expect(201);
  await report(ana, 'post', body.id).expect(201);
  expect(mailsAbout(body)).toHaveLength(1);
});

test('a report made while mail is down is mailed later', async () => {
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error());
  const { body } = await report(ana, 'post').expect(201);
  const clock = { now: () => new Date(Date.now() + HOUR_MS) };
  await mailOverdueReports({ ...server.context, clock });
  expect(mailsAbout(body)).toHaveLength(1);
});

test("someone else's report id is refused", async () => {
  const { body } = await report(ana, 'rider');
  await report(stranger, 'rider', body.id).expect(409);
});

test('a message can still be reported after blocking its sender', async () => {
  await block(cat, ben);
  await report(cat, 'message').expect(201);
});
