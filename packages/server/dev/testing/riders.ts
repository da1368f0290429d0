// Signed-in riders for tests, each with an HTTP client that carries the token.

import { randomUUID } from 'node:crypto';
import type { Tokens } from '@softpedal/shared';
import supertest, { type Agent } from 'supertest';
import { startSession } from '../../src/services/accounts/sessions';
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
  const api = visitor(server).auth(accessToken, { type: 'bearer' });
  return { id, email, accessToken, refreshToken, api };
}

export async function newRider(
  server: StandInServer,
  displayName = 'Maya Reed'
): Promise<TestRider> {
  const rider = await signIn(server, newEmail());
  await updateUser(server.context, rider.id, { displayName });
  return rider;
}
