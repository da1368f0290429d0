import { SECOND_MS, asSinglePage, type Message } from '@softpedal/shared';
import {
  CHANNEL_ID,
  CHANNEL_PATH,
  chatServer,
  sampleMessage,
} from '../../../../dev/testing/records/chat';
import {
  startSignedInPhone,
  type TestPhone,
} from '../../../../dev/testing/testPhone';

const SECRET = sampleMessage(1, { body: 'The gate code is 4711' });

async function phoneWith(messages: Message[]) {
  const phone = await startSignedInPhone({ server: chatServer(messages) });
  await phone.clock.skip(SECOND_MS);
  return phone;
}

const allHeldBy = ({ disk, runtime }: TestPhone) =>
  JSON.stringify([[...disk.files], runtime.store.getState()]);

test('messages that came while the app was closed get their receipt', async () => {
  const { server } = await phoneWith([sampleMessage(1), sampleMessage(2)]);
  expect(server.callsTo('POST /channels/delivered')[0]?.body).toEqual({
    receipts: [{ channelId: CHANNEL_ID, seq: 2 }],
  });
});

test('a removed member keeps neither the history nor its photos', async () => {
  const photo = sampleMessage(2, { type: 'photo', mediaId: 'clubhouse' });
  const phone = await phoneWith([SECRET, photo]);
  phone.disk.files.set('media/clubhouse.small.jpg', 'picture');
  expect(allHeldBy(phone)).toContain(SECRET.body);

  phone.server.on('GET /channels', asSinglePage([]));
  phone.server.sockets.broadcast({ type: 'changed', topics: ['threads'] });
  await phone.clock.skip(SECOND_MS);

  expect(allHeldBy(phone)).not.toMatch(/gate code|clubhouse/);
});

test('a block takes their messages out of a history that is not on screen', async () => {
  const phone = await phoneWith([SECRET, sampleMessage(2)]);
  phone.server.on(`GET ${CHANNEL_PATH}/changes`, {
    ...asSinglePage([sampleMessage(2)]),
    checkpoint: { revision: 2, blocks: 'tom' },
    deliveredSeq: 0,
    startsOver: true,
  });

  phone.server.sockets.broadcast({ type: 'changed', topics: ['follows'] });
  await phone.clock.skip(SECOND_MS);

  expect(allHeldBy(phone)).not.toContain(SECRET.body);
});

test('messages that the socket left out are fetched', async () => {
  const phone = await phoneWith([sampleMessage(1)]);
  phone.server.on(`GET ${CHANNEL_PATH}/changes`, {
    ...asSinglePage([{ ...sampleMessage(2), body: 'Left out' }]),
    checkpoint: { revision: 2, blocks: '' },
    deliveredSeq: 0,
    startsOver: false,
  });

  phone.server.sockets.broadcast({ type: 'changed', topics: ['messages'] });
  await phone.clock.skip(SECOND_MS);

  expect(allHeldBy(phone)).toContain('Left out');
});

test('only the newest part of a long history is kept on disk', async () => {
  const { disk } = await phoneWith(
    Array.from({ length: 500 }, (_, index) => sampleMessage(index + 1))
  );
  const copy = disk.files.get(`copies/chat-${CHANNEL_ID}.json`);
  expect(copy).toContain('"Message 301"');
  expect(copy).not.toContain('"Message 300"');
});

test('a burst of messages fetches the thread list once', async () => {
  const { clock, server } = await phoneWith([]);
  const before = server.callsTo('GET /channels').length;

  for (let seq = 1; seq <= 20; seq++)
    server.sockets.broadcast({ type: 'message', message: sampleMessage(seq) });
  await clock.skip(5 * SECOND_MS);

  expect(server.callsTo('GET /channels')).toHaveLength(before + 1);
});
