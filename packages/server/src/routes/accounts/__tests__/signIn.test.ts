import { MINUTE_MS } from '@softpedal/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newEmail, visitor } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const HOME = '192.0.2.1';
const ELSEWHERE = '198.51.100.1';

const post = (path, body, network = HOME) =>
  visitor(server).post(path).set('X-Forwarded-For', network).send(body);

async function askForCode(email = newEmail(), network = HOME) {
  await post('/auth/code', { email }, network).expect(200);
  return { email, code: server.mail.codeFor(email) };
}

const verify = (body, network) => post('/auth/verify', body, network);
const wrong = ({ email, code }) => ({
  email,
  code: code === '000000' ? '111111' : '000000',
});

async function failFiveTimes(login, network) {
  for (let tries = 0; tries < 5; tries++)
    await verify(wrong(login), network).expect(401);
}

function replaceMailer() {
  const send = vi.spyOn(server.context.mailer, 'send').mockResolvedValue();
  onTestFinished(() => send.mockRestore());
  return send;
}

async function askOften(email, network, times = 11) {
  for (let asked = 0; asked < times; asked++)
    await post('/auth/code', { email }, network);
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

test('guesses made with no code pending do not refuse a fresh one', async () => {
  const email = newEmail();
  await failFiveTimes({ email });
  await verify(await askForCode(email)).expect(200);
});

test("a stranger's guesses do not refuse the code that the rider waits for", async () => {
  const login = await askForCode();
  await failFiveTimes(login, ELSEWHERE);
  await verify(login).expect(200);
});

test("a stranger who asks for a code does not replace the rider's", async () => {
  const login = await askForCode();
  await askForCode(login.email, ELSEWHERE);
  await verify(login).expect(200);
});

test("a stranger who keeps asking does not use up the rider's codes", async () => {
  const email = newEmail();
  replaceMailer();
  await askOften(email, ELSEWHERE);
  await post('/auth/code', { email }).expect(200);
});

test('nor do strangers who keep asking from nineteen networks', async () => {
  const email = newEmail();
  replaceMailer();
  for (let host = 0; host < 19; host++)
    await askOften(email, `203.0.113.${host}`, 3);
  await post('/auth/code', { email }).expect(200);
});

test("one home's IPv6 addresses are one network", async () => {
  const email = newEmail();
  const send = replaceMailer();
  await askOften(email, '2001:db8:0:1::1');
  await askOften(email, '2001:db8:0:2::2');
  expect(send).toHaveBeenCalledTimes(10);
});

test('a code works after the phone has changed networks', async () => {
  await verify(await askForCode(), ELSEWHERE).expect(200);
});

test('networks that asked for no code share five guesses', async () => {
  const login = await askForCode();
  await failFiveTimes(login, ELSEWHERE);
  await verify(login, '203.0.113.1').expect(429);
});

test('however many networks ask, a mailbox gets forty codes a day', async () => {
  const email = newEmail();
  const send = replaceMailer();
  await Promise.all(
    Array.from({ length: 30 }, (_, host) =>
      askOften(email, `203.0.113.${host}`, 2)
    )
  );
  expect(send).toHaveBeenCalledTimes(40);
});

test('a resend that fails at the mail server leaves the first code working', async () => {
  const login = await askForCode();
  replaceMailer().mockRejectedValue(new Error('The mail server is away'));
  await post('/auth/code', { email: login.email }).expect(503);
  await verify(login).expect(200);
});

test('codes that could not be mailed do not count against the rider', async () => {
  const email = newEmail();
  const send = replaceMailer().mockRejectedValue(new Error('It is away'));
  await askOften(email);
  send.mockResolvedValue();
  await post('/auth/code', { email }).expect(200);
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
