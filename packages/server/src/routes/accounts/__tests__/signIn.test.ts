import { MINUTE_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newEmail, visitor } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();

async function askForCode(email = newEmail()) {
  await visitor(server).post('/auth/code').send({ email }).expect(200);
  return { email, code: server.mail.codeFor(email) };
}

const verify = body => visitor(server).post('/auth/verify').send(body);
const wrong = ({ email, code }) => ({
  email,
  code: code === '000000' ? '111111' : '000000',
});

async function failFiveTimes(login) {
  for (let tries = 0; tries < 5; tries++)
    await verify(wrong(login)).expect(401);
}

test('the mailed code signs a new rider in', async () => {
  const login = await askForCode();
  const { body } = await verify(login).expect(200);
  expect(body.user).toMatchObject({
    email: login.email,
    displayName: '',
    tier: 'free',
  });
});

test('case and spaces in the address and code make no difference', async () => {
  const { email, code } = await askForCode();
  const { body } = await verify({
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  expect(body.user.email).toBe(email);
});

test('signing in again opens the same account', async () => {
  const first = await verify(await askForCode());
  const second = await verify(await askForCode(first.body.user.email));
  expect(second.body.user.id).toBe(first.body.user.id);
});

test('the code itself is not stored', async () => {
  const { email, code } = await askForCode();
  const row = await server.context.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  expect(row.codeHash).not.toContain(code);
});

test('a code works only once', async () => {
  const login = await askForCode();
  await verify(login).expect(200);
  await verify(login).expect(401);
});

test('a code expires after ten minutes', async () => {
  const login = await askForCode();
  server.skipTime(10 * MINUTE_MS);
  await verify(login).expect(401);
});

test('after five failures even the right code gets 429 and a retry time', async () => {
  const login = await askForCode();
  await failFiveTimes(login);
  const { body, headers } = await verify(login).expect(429);
  expect(body.error.details.retryAfterSeconds).toBe(
    Number(headers['retry-after'])
  );
});

test('asking for a new code does not reset the failures', async () => {
  const login = await askForCode();
  await failFiveTimes(login);
  await verify(await askForCode(login.email)).expect(429);
});

test('of twenty guesses sent at once, five are checked', async () => {
  const login = await askForCode();
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => verify(wrong(login)))
  );
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(5);
});

test('a bad address is refused, naming the field', async () => {
  const { body } = await visitor(server)
    .post('/auth/code')
    .send({ email: 'maya' })
    .expect(400);
  expect(body.error).toMatchObject({
    code: 'invalid_input',
    details: { field: 'email' },
  });
});
