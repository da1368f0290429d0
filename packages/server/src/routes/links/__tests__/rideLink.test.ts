import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@softpedal/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { newGroup } from '../../../../dev/testing/groups';
import { makeLink } from '../../../../dev/testing/links';
import { newRider, visitor } from '../../../../dev/testing/riders';
import {
  changeRide,
  inDays,
  joinRide,
  newRide,
  press,
} from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const PLAY_STORE_URL = 'https://play.example.org/softpedal';
const server = await startTestServer({}, { PLAY_STORE_URL });
const leader = await newRider(server, 'Quokka');
const member = await newRider(server, 'Wombat');
const guest = await newRider(server);
const group = await newGroup(leader, [member]);
const route = await savedRoute(leader, { name: 'From my door' });

const open = path => visitor(server).get(path);

async function linkedRide(fields = {}) {
  const ride = await newRide(leader, {
    visibility: 'group',
    groupId: group.id,
    routeId: route.id,
    ...fields,
  });
  const call = `/rides/${ride.id}/link`;
  const path = await makeLink(leader, call);
  const inApp = path.replace('/go/', '/ride-links/');
  return { ...ride, call, path, inApp, accept: `${inApp}/accept` };
}

test('the page shows anyone when, where and how far', async () => {
  const { path } = await linkedRide({
    startsAt: '2100-07-03T08:00:00Z',
    timeZone: 'Europe/London',
    maxRiders: 12,
  });
  const { text } = await open(path).expect(200);
  expect(text).toMatch(
    /<h1>Sunday loop.*3 July.*09:00.*Market square.*11 km.*11 places left/
  );
});

test('the page names nobody, nor the group or the route', async () => {
  const ride = await linkedRide();
  await joinRide(member, ride);
  const { text } = await open(ride.path).expect(200);
  expect(text).not.toMatch(/Quokka|Wombat|Harbour Wheelers|From my door/);
});

test('the page links to the stores', async () => {
  const { text } = await open((await linkedRide()).path);
  expect(text).toContain(`href="${PLAY_STORE_URL}"`);
});

test('the page says that a ride is off, and why', async () => {
  const { id, path } = await linkedRide();
  await leader.api.post(`/rides/${id}/cancel`).send({ reason: 'Ice' });
  await open(path).expect(200, /This ride is cancelled.*Ice/);
});

test('the page says why a ride was moved', async () => {
  const ride = await linkedRide();
  await changeRide(leader, ride, { startsAt: inDays(2), reason: 'Ice' });
  await open(ride.path).expect(200, /The plan has changed: Ice/);
});

test('the link of a cancelled pace group leads to one that is still on', async () => {
  const other = { id: randomUUID() };
  const ride = await linkedRide({ otherGroups: [other] });
  await press(leader, ride, 'cancel');
  expect((await guest.api.post(ride.accept)).body).toMatchObject(other);
});

test('a title and notes stay text in the page', async () => {
  const { path } = await linkedRide({ title: '"><i>a', notes: '<i>b' });
  expect((await open(path).expect(200)).text).not.toContain('<i>');
});

async function pictureOf(title) {
  const { text } = await open(
    (await linkedRide({ title, startsAt: '2100-01-01T09:00:00Z' })).path
  );
  const { pathname } = new URL(text.match(/og:image" content="([^"]+)/)[1]);
  return (await open(pathname).expect(200)).body;
}

test.each(['</span> & <b', '🚲', 'W'.repeat(80)])(
  'a ride called %s has a picture',
  async title => {
    expect(await sharp(await pictureOf(title)).metadata()).toMatchObject({
      format: 'png',
      width: 1200,
      height: 630,
    });
  }
);

test('markup in a title is drawn, not obeyed', async () => {
  const marked = await pictureOf('<span>Cake</span>');
  expect(marked.equals(await pictureOf('Cake'))).toBe(false);
});

test('a guest can answer for the ride', async () => {
  const ride = await linkedRide();
  await guest.api.post(ride.accept).expect(200);
  await joinRide(guest, ride);
  expect((await guest.api.get(`/rides/${ride.id}`)).body.myRsvp).toBe('going');
});

test("a guest gets none of the group's other rides", async () => {
  const [ride, other] = [await linkedRide(), await linkedRide()];
  await guest.api.post(ride.accept).expect(200);
  await guest.api.get(`/rides/${other.id}`).expect(404);
});

test('looking at a link puts nobody on the ride', async () => {
  const { id, inApp } = await linkedRide();
  expect((await guest.api.get(inApp)).body).toMatchObject({
    id,
    hasAccess: false,
  });
  await guest.api.get(`/rides/${id}`).expect(404);
});

test('a removed guest cannot come back by the link', async () => {
  const { id, accept } = await linkedRide();
  await guest.api.post(accept).expect(200);
  await leader.api.delete(`/rides/${id}/attendees/${guest.id}`).expect(204);
  await guest.api.post(accept).expect(404);
});

test('asking again gives the same link', async () => {
  const { call, path } = await linkedRide();
  expect(await makeLink(leader, call)).toBe(path);
});

test.each(['get', 'post', 'delete'])(
  'a member cannot %s the link',
  async method => {
    await member.api[method]((await linkedRide()).call).expect(403);
  }
);

test('a withdrawn link shows nothing and admits nobody', async () => {
  const { call, path, accept } = await linkedRide();
  await leader.api.delete(call).expect(204);
  await open(path).expect(404, /This link does not work/);
  await open(`${path}/picture.png`).expect(404);
  await guest.api.post(accept).expect(404);
});

test('a link ends a week after the ride', async () => {
  const startsAt = new Date(Date.now() - 8 * DAY_MS).toISOString();
  await open((await linkedRide({ startsAt })).path).expect(404);
});

test("a group's admin can delete a member's ride, which ends its link", async () => {
  const { id } = await newRide(member, {
    visibility: 'group',
    groupId: group.id,
  });
  const path = await makeLink(member, `/rides/${id}/link`);
  await leader.api.delete(`/rides/${id}`).expect(204);
  await open(path).expect(404);
});
