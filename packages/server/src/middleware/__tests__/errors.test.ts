import { LIMITS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newRider } from '../../../dev/testing/riders';
import { startTestServer } from '../../../dev/testing/servers/testServer';

const server = await startTestServer();
const { api } = await newRider(server);

const sendJson = text => api.patch('/me').type('json').send(text);

test.each(['{"units":', 'null', '[]', '"km"'])(
  'the body %s gets 400',
  async text => {
    const { body } = await sendJson(text).expect(400);
    expect(body.error.code).toBe('invalid_input');
  }
);

test('a body that only claims to be compressed gets 400', async () => {
  await sendJson('{}').set('Content-Encoding', 'gzip').expect(400);
});

test('a body of 1 MB is read', async () => {
  await sendJson('{}'.padEnd(LIMITS.jsonBytes)).expect(200);
});

test('a body one byte over 1 MB gets 413', async () => {
  const { body } = await sendJson('{}'.padEnd(LIMITS.jsonBytes + 1)).expect(
    413
  );
  expect(body.error.code).toBe('too_large');
});

test.each(['not-an-id', '%E0%A4%A'])('the id %s gets 400', async id => {
  await api.get(`/media/${id}`).expect(400);
});

test('an unknown address gets 404 in the usual shape', async () => {
  const { body } = await api.get('/nowhere').expect(404);
  expect(body.error.code).toBe('not_found');
});
