// Signed-in riders for tests, each with an HTTP client that carries the token.

import { randomUUID } from 'node:crypto';
import type { Tokens } from '@softpedal/shared';
import supertest, { type Agent } from 'supertest';
import { startSession } from '../../src/services/signIn/sessions';
import {
  findOrCreateUser,
  updateUser,
} from '../../src/services/accounts/users';
import type { StandInServer } from '../standInServer';

export interface TestRider extends Tokens {
  id: string;
  email: string;
  api: Agent;
}

/** A client with no token. */
export function visitor(server: { url: string }): Agent {
  return supertest.agent(server.url);
}

/** The same rider, calling another instance. */
export function through(
  server: { url: string },
  rider: Omit<TestRider, 'api'>
): TestRider {
  const api = visitor(server).auth(rider.accessToken, { type: 'bearer' });
  return { ...rider, api };
}

export function newEmail(): string {
  return `${randomUUID()}@example.org`;
}

/** A fresh session for an account, as after skipping past its token's life. */
export async function signIn(
  server: StandInServer,
  email: string
): Promise<TestRider> {
  const id = await findOrCreateUser(server.context, { email });
  const { accessToken, refreshToken } = await startSession(server.context, id);
  return through(server, { id, email, accessToken, refreshToken });
}

export async function newRider(
  server: StandInServer,
  displayName = 'Maya Reed'
): Promise<TestRider> {
  const rider = await signIn(server, newEmail());
  await updateUser(server.context, rider.id, { displayName });
  return rider;
}
