import { Refusal } from '../../../dev/testing/fakeServer';
import { GROUP_ID } from '../../../dev/testing/records/groups';
import { RIDE_ID } from '../../../dev/testing/records/rides';
import { NOW, startSignedInPhone } from '../../../dev/testing/testPhone';
import { queuePost } from '../posts';
import { queuePress } from '../rideEvents';

const POSTING = `POST /groups/${GROUP_ID}/posts`;
const SHARE = { rideId: RIDE_ID, mediaIds: [], caption: '' };

test('a shared ride is posted only once its Finish has arrived', async () => {
  const { runtime, server, clock } = await startSignedInPhone();
  let arrive;
  server.on(/finish$/, () => new Promise(resolve => (arrive = resolve)));
  await queuePress(runtime.outbox, RIDE_ID, 'finish', NOW);
  await queuePost(runtime, GROUP_ID, SHARE);
  await clock.skip(0);
  expect(server.callsTo(POSTING)).toHaveLength(0);

  arrive({});
  await clock.skip(0);
  expect(server.callsTo(POSTING)).toHaveLength(1);
});

test('a ride is not shared while the server lacks a new zone', async () => {
  const { runtime, server, clock } = await startSignedInPhone();
  server.on('POST /zones', new Refusal('server_error'));
  await runtime.outbox.add({
    type: 'addZone',
    zone: { id: 'home', name: 'Home', lat: 50, lng: 8, radiusM: 200 },
  });
  await queuePost(runtime, GROUP_ID, SHARE);
  await clock.skip(0);
  expect(server.callsTo(POSTING)).toHaveLength(0);
});
