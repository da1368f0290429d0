import { describe, expect, test } from 'vitest';
import { newGroup } from '../../../dev/testing/groups';
import { operatorOf } from '../../../dev/testing/servers/operator';
import { newEmail, newRider, visitor } from '../../../dev/testing/riders';
import { newRide } from '../../../dev/testing/rides';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';

const server = await startTestServer({}, { SIGN_UP: 'invite-only' });
const operator = operatorOf(server);

async function askForCode(email = newEmail()) {
  await visitor(server).post('/auth/code').send({ email }).expect(200);
  return { email, code: server.mail.codeFor(email) };
}

/** Gives the refusal's code, or `signed in`. */
async function verify(login, invitation) {
  const { body } = await visitor(server)
    .post('/auth/verify')
    .send({ ...login, invitation });
  return body.error?.code ?? 'signed in';
}

describe('a suspended rider', () => {
  test('is signed out at once, on an open socket too', async () => {
    const rider = await newRider(server);
    const phone = await connect(server, rider);
    await operator('suspend', rider.email);
    await rider.api.get('/me').expect(401);
    expect(await phone.closed).toBe(1008);
  });

  test('is told why they cannot sign in', async () => {
    const { email } = await newRider(server);
    await operator('suspend', email);
    expect(await verify(await askForCode(email))).toBe('account_suspended');
  });

  test('can sign in once restored', async () => {
    const { email } = await newRider(server);
    await operator('suspend', email);
    await operator('restore', email);
    expect(await verify(await askForCode(email))).toBe('signed in');
  });
});

describe('with sign-up by invitation', () => {
  test('a newcomer is turned away', async () => {
    expect(await verify(await askForCode())).toBe('invitation_needed');
  });

  test('a made-up invite lets nobody in', async () => {
    expect(await verify(await askForCode(), 'ABCDEFGH23')).toBe(
      'invite_unknown'
    );
  });

  test("a group's invite lets them in with the same code", async () => {
    const { inviteCode } = await newGroup(await newRider(server));
    const login = await askForCode();
    await verify(login);
    expect(await verify(login, inviteCode.toLowerCase())).toBe('signed in');
  });

  test("a ride's link lets a guest in", async () => {
    const leader = await newRider(server);
    const ride = await newRide(leader);
    const { body } = await leader.api.post(`/rides/${ride.id}/link`);
    expect(await verify(await askForCode(), `Come! ${body.url}`)).toBe(
      'signed in'
    );
  });

  test('the operator can let an address in', async () => {
    const email = newEmail();
    await operator('invite', email);
    expect(await verify(await askForCode(email))).toBe('signed in');
  });
});
