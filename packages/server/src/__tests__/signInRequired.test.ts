import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { visitor } from '../../dev/testing/riders';
import { connect } from '../../dev/testing/sockets';
import { startTestServer } from '../../dev/testing/servers/testServer';
import { buildExpressApp } from '../app';
import { declaredRoutes, routesOf } from './declaredRoutes';

const server = await startTestServer();

const PUBLIC_ROUTES = [
  'get /.well-known/apple-app-site-association',
  'get /.well-known/assetlinks.json',
  'get /assets/logo.svg',
  'get /assets/page.css',
  'get /assets/refresh.js',
  'get /calendar/:token.ics',
  'get /delete-account',
  'get /follow/:token',
  'get /go/:token',
  'get /go/:token/picture.png',
  'get /health',
  'get /invites/:code',
  'get /join/:code',
  'get /privacy',
  'get /r/:id',
  'get /sos/:token',
  'get /sos/:token/live',
  'get /stop-mail/:token',
  'post /auth/code',
  'post /auth/passkey/assert',
  'post /auth/refresh',
  'post /auth/sign-out',
  'post /auth/verify',
  'post /delete-account',
  'post /stop-mail/:token',
];

const declared = kind => declaredRoutes(server.context, kind);

test('only the public routes are declared open', () => {
  expect(declared('open').sort()).toEqual(PUBLIC_ROUTES);
});

test('the app serves no route that an area does not declare', () => {
  expect(routesOf(buildExpressApp(server.context).router).sort()).toEqual(
    [...declared('open'), ...declared('signedIn')].sort()
  );
});

test.each(declared('signedIn'))('%s needs sign-in', async route => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+/g, randomUUID());
  const { body } = await visitor(server)[method](path).expect(401);
  expect(body.error.code).toBe('unauthorized');
});

test('the socket needs sign-in', async () => {
  await expect(connect(server, { accessToken: 'none' })).rejects.toThrow('401');
});
