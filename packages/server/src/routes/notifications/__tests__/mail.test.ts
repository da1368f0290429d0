import { HOUR_MS, MINUTE_MS } from '@softpedal/shared';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { openRideChat, say } from '../../../../dev/testing/chat';
import { takeNotifications } from '../../../../dev/testing/notices';
import { newRider, visitor } from '../../../../dev/testing/riders';
import {
  declineRide,
  joinRide,
  newRide,
  press,
  removeFromRide,
} from '../../../../dev/testing/rides';
import { raiseSos } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { mailUntakenNotices } from '../../../services/notifications/noticeMail';

const server = await startTestServer();

const inHours = hours => new Date(Date.now() + hours * HOUR_MS).toISOString();

let ana, ben, ride;
async function planRide(fields = {}) {
  ride = await newRide(ana, {
    title: 'Café loop',
    startsAt: inHours(48),
    ...fields,
  });
  await joinRide(ben, ride);
}
beforeEach(async () => {
  [ana, ben] = [await newRider(server), await newRider(server)];
  await planRide();
  server.mail.inbox.length = 0;
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.context.db.deleteFrom('waitingNotifications').execute();
});

const change = changes =>
  ana.api.patch(`/rides/${ride.id}`).send(changes).expect(200);
const cancel = () => press(ana, ride, 'cancel');

/** Runs the job that much later, and gives all that Ben has been mailed. */
async function mailAfter(minutes) {
  await server.context.noticeQueue.flush();
  const clock = { now: () => new Date(Date.now() + minutes * MINUTE_MS) };
  await mailUntakenNotices({ ...server.context, clock });
  return server.mail.inbox.filter(mail => mail.to === ben.email);
}

test('a cancellation that no phone takes is mailed after ten minutes, once', async () => {
  await cancel();
  expect(await mailAfter(9)).toEqual([]);
  expect(await mailAfter(10)).toMatchObject([
    { subject: 'Cancelled: “Café loop”' },
  ]);
  expect(await mailAfter(60)).toHaveLength(1);
});

test.each([
  ['cancelled', cancel],
  ['put off to another day', () => change({ startsAt: inHours(48) })],
])(
  'a ride %s within three hours of its start waits two minutes',
  async (_, act) => {
    await planRide({ startsAt: inHours(2.9) });
    await act();
    expect(await mailAfter(1)).toEqual([]);
    expect(await mailAfter(2)).toHaveLength(1);
  }
);

test('a new meeting point is mailed', async () => {
  await change({ meetLat: 51, meetLng: 9, meetLabel: 'The quay' });
  expect((await mailAfter(10))[0].text).toContain('Now meets at The quay');
});

test('a place off the waiting list is mailed', async () => {
  await planRide({ maxRiders: 1 });
  await change({ maxRiders: 2 });
  expect(await mailAfter(10)).toMatchObject([
    { subject: 'You have a place: “Café loop”' },
  ]);
});

test('a place that has been lost again is not mailed', async () => {
  await planRide({ maxRiders: 1 });
  await change({ maxRiders: 2 });
  await server.context.noticeQueue.flush();
  await declineRide(ben, ride);
  expect(await mailAfter(10)).toEqual([]);
});

test('a move and a cancellation go in one mail, in order', async () => {
  await change({ startsAt: inHours(72) });
  await cancel();
  expect(await mailAfter(10)).toMatchObject([
    {
      subject: 'Cancelled: “Café loop”',
      text: expect.stringMatching(/Moved to.+is cancelled/s),
    },
  ]);
});

test('a message and an SOS are never mailed', async () => {
  await say(ana, await openRideChat(ana, ride));
  await raiseSos(ana, ride.id);
  expect(await mailAfter(60)).toEqual([]);
});

test.each([
  ['whose phone took the notice', () => takeNotifications(server, ben)],
  ['who has since been removed', () => removeFromRide(ana, ride, ben)],
])('nothing is mailed to a rider %s', async (_, act) => {
  await cancel();
  await server.context.noticeQueue.flush();
  await act();
  expect(await mailAfter(10)).toEqual([]);
});

test("the mail is in the rider's language", async () => {
  await ben.api.patch('/me').send({ language: 'de' });
  await cancel();
  expect(await mailAfter(10)).toMatchObject([
    {
      subject: 'Abgesagt: „Café loop“',
      text: expect.stringContaining('abbestellen'),
    },
  ]);
});

test('a title and a reason stay as they were typed', async () => {
  const title = '<b>A&B</b> {{url}} $& =?utf-8?q?x?=';
  const reason = '<a href="x">ice</a> $t(mail.codeBody)';
  await change({ title });
  await ana.api.post(`/rides/${ride.id}/cancel`).send({ reason }).expect(200);
  const [{ headers, subject, text }] = await mailAfter(10);
  expect(headers['content-type']).toMatch(/^text\/plain/);
  expect(subject).toBe(`Cancelled: “${title}”`);
  expect(text).toContain(title);
  expect(text).toContain(reason);
});

test.each([
  ['is tried again when the mail server is away', { code: 'ETIMEDOUT' }, 1],
  [
    'is given up when the address is refused',
    { command: 'RCPT TO', responseCode: 550 },
    0,
  ],
])('a mail %s', async (_, fields, count) => {
  const error = Object.assign(new Error('Failed'), fields);
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(error);
  await cancel();
  await mailAfter(10);
  expect(await mailAfter(13)).toHaveLength(count);
});

describe("the mail's link", () => {
  let mail, url;
  beforeEach(async () => {
    await change({ startsAt: inHours(72) });
    [mail] = await mailAfter(10);
    url = new URL(mail.text.match(/http\S+/)[0]);
  });
  const wantsMail = async ({ api }) =>
    (await api.get('/me/settings')).body.alerts.rideMail;

  test('changes nothing by being opened', async () => {
    await visitor(server)
      .get(url.pathname)
      .expect(200, /<form method="post"/);
    expect(await wantsMail(ben)).toBe(true);
  });

  test('stops such mail at the press of its button', async () => {
    await visitor(server)
      .post(url.pathname)
      .expect(200, /are off/);
    await cancel();
    expect(await mailAfter(10)).toEqual([mail]);
  });

  test("is offered to the mail app's own button", () => {
    expect(mail.headers['list-unsubscribe']).toBe(`<${url}>`);
  });

  test("does not work with another rider's id in it", async () => {
    await visitor(server)
      .post(url.pathname.replace(ben.id, ana.id))
      .expect(404);
    expect(await wantsMail(ana)).toBe(true);
  });

  test('says that it does not work when it is cut off', async () => {
    await visitor(server).get(url.pathname.slice(0, -9)).expect(404, /<html/);
  });
});
