import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { makeLink } from '../../../../dev/testing/links';
import { newRider, visitor } from '../../../../dev/testing/riders';
import {
  declineRide,
  joinRide,
  newRide,
  press,
} from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();
const SATURDAY = '2100-07-03T08:00:00.000Z';
const SUNDAY = '2100-07-04T08:00:00.000Z';
const leader = await newRider(server);

let rider, path;
beforeEach(async () => {
  rider = await newRider(server);
  path = await makeLink(rider, '/me/calendar-link');
});

async function goingOn(fields = {}) {
  const ride = await newRide(leader, {
    startsAt: SATURDAY,
    timeZone: 'Europe/London',
    ...fields,
  });
  await joinRide(rider, ride);
  return ride;
}

/** As Thunderbird's parser reads them. */
async function events() {
  const { text } = await visitor(server)
    .get(path)
    .expect('Content-Type', /^text\/calendar/);
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

test('a ride that I am going on is an event', async () => {
  const { id } = await goingOn();
  const [event] = await events();
  expect(event).toMatchObject({
    uid: id,
    summary: 'Sunday loop',
    location: 'Market square',
  });
  expect(event.startDate.toJSDate()).toEqual(new Date(SATURDAY));
});

test('a move is a later version of the same event', async () => {
  const { id } = await goingOn();
  const [before] = await events();
  await leader.api.patch(`/rides/${id}`).send({ startsAt: SUNDAY }).expect(200);
  const [after] = await events();
  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
  expect(after.startDate.toJSDate()).toEqual(new Date(SUNDAY));
});

test('a cancelled ride is marked so', async () => {
  await press(leader, await goingOn(), 'cancel');
  const [{ component }] = await events();
  expect(component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

test('a ride that I decline leaves the feed', async () => {
  await declineRide(rider, await goingOn());
  expect(await events()).toEqual([]);
});

test('a title and notes stay text', async () => {
  const title = `a;b,c\\n:"${'🚲'.repeat(30)}`;
  const notes = 'Cake\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Spam';
  await goingOn({ title, notes, meetLabel: notes });
  expect(await events()).toMatchObject([
    { summary: title, description: notes, location: notes },
  ]);
});

test('a withdrawn link stays dead when a new one is made', async () => {
  await rider.api.delete('/me/calendar-link').expect(204);
  await makeLink(rider, '/me/calendar-link');
  await visitor(server).get(path).expect(404);
});
