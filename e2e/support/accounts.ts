// Accounts made through the API, for the set-up that a check is not about.

import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { inject } from 'vitest';

export const server = { url: inject('url') };

export const newEmail = () => `${randomUUID()}@example.org`;

export async function devTools(name) {
  return (await supertest(server.url).get(`/dev-tools/${name}`)).body;
}

export async function mailedCode(email) {
  const inbox = await devTools('mail');
  return inbox.findLast(mail => mail.to === email).text.match(/\d{6}/)[0];
}

/** It has the shape of the server tests' riders, so their makers take it. */
export async function newAccount(displayName = 'Maya Reed') {
  const email = newEmail();
  const api = supertest.agent(server.url);
  await api.post('/auth/code').send({ email }).expect(200);
  const code = await mailedCode(email);
  const { body } = await api
    .post('/auth/verify')
    .send({ email, code })
    .expect(200);
  api.auth(body.accessToken, { type: 'bearer' });
  const { body: user } = await api
    .patch('/me')
    .send({ displayName })
    .expect(200);
  return { ...body, id: user.id, email, user, api };
}
