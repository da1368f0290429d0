import { DAY_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { fromNow } from '../../../helpers/clock';
import { supportAddress } from '../../../services/accounts/support';
import { grantPlus } from '../../../services/plans/subscriptions';

const server = await startTestServer();
const { context } = server;
const message = 'My radar drops out on cobbles.';

async function mailFrom(rider, subject) {
  await rider.api.post('/support').send({ subject, message }).expect(204);
  return server.mail.inbox.at(-1);
}

test('a message reaches the operator, who can reply to the rider', async () => {
  const rider = await newRider(server);
  expect(await mailFrom(rider, 'Radar')).toMatchObject({
    to: 'hello@softpedal.example',
    subject: '[Support] Radar',
    text: expect.stringContaining(message),
    headers: { 'reply-to': rider.email },
  });
});

test('SUPPORT_EMAIL comes before MAIL_FROM', () => {
  const SUPPORT_EMAIL = 'help@example.org';
  expect(supportAddress({ ...context.settings, SUPPORT_EMAIL })).toBe(
    SUPPORT_EMAIL
  );
});

test("a Plus rider's message is marked priority", async () => {
  const rider = await newRider(server);
  await grantPlus(context, rider.id, fromNow(context.clock, DAY_MS));
  expect(await mailFrom(rider, 'Radar')).toMatchObject({
    subject: '[Priority] Radar',
    headers: { importance: 'High' },
  });
});

test('a line break in the subject makes no header', async () => {
  const { headers } = await mailFrom(
    await newRider(server),
    'Hi\r\nImportance: High'
  );
  expect(headers).not.toHaveProperty('importance');
});

test('the eleventh message in an hour gets 429', async () => {
  const rider = await newRider(server);
  await Promise.all(Array.from({ length: 10 }, () => mailFrom(rider)));
  await rider.api.post('/support').send({ message }).expect(429);
});

test("the phone's log comes as an attachment", async () => {
  const { api } = await newRider(server);
  const log = 'prune files: Error ENOSPC';
  await api.post('/support').send({ message, log }).expect(204);
  expect(server.mail.inbox.at(-1).attachments).toMatchObject([
    { filename: 'log.txt', content: expect.stringContaining(log) },
  ]);
});
