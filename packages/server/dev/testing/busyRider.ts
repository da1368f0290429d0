// Gives an account a record of nearly every kind. All of its text holds one
// word, so that a test can find the rider's data wherever it lies.

import { randomUUID } from 'node:crypto';
import type { Group, Media, Ride, Route } from '@softpedal/shared';
import { newAuthenticator } from './inputs/authenticator';
import { channelsOf, say } from './chat';
import { newPost } from './groups';
import { newPhoto } from './media';
import type { TestRider } from './riders';
import { lineSamples, newRide, press, uploadSamples } from './rides';
import { savedRoute } from './routes';
import { addContact, addZone } from './safety';

interface Belongings {
  photo: Media;
  route: Route;
  soloRide: Ride;
}

async function setUpAccount(
  { api, email }: TestRider,
  name: string
): Promise<void> {
  const options = await api.post('/auth/passkey/register');
  const credential = newAuthenticator('localhost').create(
    options.body,
    'http://localhost'
  );
  await api
    .post('/auth/passkey/register')
    .send({ credential, name })
    .expect(201);
  await api
    .put(`/sensors/${randomUUID()}`)
    .send({ kind: 'radar', deviceId: name })
    .expect(200);
  await api
    .post('/me/subscription')
    .send({ receipt: `fake-receipt:${name}` })
    .expect(200);
  await api.post('/auth/code').send({ email }).expect(200);
}

async function shareWithClub(
  rider: TestRider,
  group: Group,
  photo: Media,
  text: string
): Promise<void> {
  await newPost(rider, group, { caption: text, mediaIds: [photo.id] });
  for (const channel of await channelsOf(rider, group)) {
    await say(rider, channel, { type: 'photo', body: text, mediaId: photo.id });
  }
}

export async function fillAccount(
  rider: TestRider,
  group: Group,
  word: string
): Promise<Belongings> {
  await setUpAccount(rider, word);
  await addContact(rider, { name: word });
  await addZone(rider, { lat: 50, lng: 8 }, 190);

  const route = await savedRoute(rider, { name: word });
  const soloRide = await newRide(rider, {
    solo: true,
    visibility: 'private',
    routeId: route.id,
    meetLabel: word,
  });
  await press(rider, soloRide, 'start');
  await uploadSamples(rider, soloRide, lineSamples());
  await press(rider, soloRide, 'finish');

  const photo = await newPhoto(rider, { rideId: soloRide.id });
  await rider.api.patch('/me').send({ photoId: photo.id }).expect(200);
  await shareWithClub(rider, group, photo, word);
  return { photo, route, soloRide };
}
