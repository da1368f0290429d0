import { expect, test } from 'vitest';
import { newRider, visitor } from '../../../../dev/testing/riders';
import { rideUnderway } from '../../../../dev/testing/rides';
import { raiseSos } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const submit = form =>
  visitor(server).post('/delete-account').type('form').send(form).expect(200);

test('the page gives anyone the address to write to', async () => {
  const { text } = await visitor(server).get('/delete-account').expect(200);
  expect(text).toContain('mailto:hello@softpedal.example');
});

test('the mailed code deletes the account', async () => {
  const { api, email } = await newRider(server);
  await submit({ email });
  await submit({ email, code: server.mail.codeFor(email) });
  await api.get('/me').expect(401);
});

test('the mail says what its code will do', async () => {
  await submit({ email: (await newRider(server)).email });
  expect(server.mail.inbox.at(-1).text).toContain(
    'to delete your Softpedal account'
  );
});

async function riderInSos() {
  const rider = await newRider(server);
  await raiseSos(rider, (await rideUnderway(rider)).id);
  const { api, email } = rider;
  await submit({ email });
  return { api, form: { email, code: server.mail.codeFor(email) } };
}

test('an open SOS is named before anything is deleted', async () => {
  const { api, form } = await riderInSos();
  expect((await submit(form)).text).toContain('Your SOS is still on');
  await api.get('/me').expect(200);
});

test('a rider who has been told of their SOS can go on', async () => {
  const { api, form } = await riderInSos();
  await submit(form);
  await submit({ ...form, endsSos: 'yes' });
  await api.get('/me').expect(401);
});

test('a wrong code says so and deletes nothing', async () => {
  const { api, email } = await newRider(server);
  const { text } = await submit({ email, code: '000000' });
  expect(text).toContain('That code is wrong');
  await api.get('/me').expect(200);
});

test('what was typed comes back as text', async () => {
  const { text } = await submit({ email: '"><b>maya' });
  expect(text).toContain('value="&quot;&gt;&lt;b&gt;maya"');
});
