import { MAYA, startSignedInPhone } from '../../../dev/testing/testPhone';
import { userFetched } from '../../store/account';

const changesSent = ({ server }) =>
  server.callsTo('PATCH /me').map(({ body }) => body);

test("the account takes the phone's new time zone when the app is opened", async () => {
  const phone = await startSignedInPhone({ world: { screenOn: false } });
  phone.runtime.device.locale.timeZone = () => 'Pacific/Auckland';
  phone.world.set({ screenOn: true });
  await phone.clock.skip(0);
  expect(changesSent(phone)).toEqual([{ timeZone: 'Pacific/Auckland' }]);
});

test('a time zone that another phone has just set is not overruled', async () => {
  const phone = await startSignedInPhone();
  phone.runtime.store.dispatch(
    userFetched({ ...MAYA, timeZone: 'Asia/Tokyo' })
  );
  await phone.clock.skip(0);
  expect(changesSent(phone)).toEqual([]);
});
