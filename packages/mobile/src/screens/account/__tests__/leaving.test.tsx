import { screen } from '@testing-library/react-native';
import { pairBothSensors } from '../../../../dev/testing/records/account';
import {
  CLUB_RUN,
  startClubRun,
} from '../../../../dev/testing/records/recording';
import {
  safetyServer,
  sampleSos,
} from '../../../../dev/testing/records/safety';
import { press } from '../../../../dev/testing/showApp';
import {
  MAYA,
  startSignedInPhone,
  TOKENS,
} from '../../../../dev/testing/testPhone';
import { queueSos } from '../../../outbox/sosPresses';
import { chooseMilesOffline, openSettings } from './openSettings';

const questionsOn = ({ runtime }) =>
  runtime.device.dialogs.confirm.mock.calls.map(([{ title }]) => title);

describe('signing out', () => {
  test('leaves nothing of the account on the phone', async () => {
    const phone = await startSignedInPhone();
    await pairBothSensors(phone);
    const { disk } = await openSettings(phone);
    await press(/^Export my data/);
    await press('Sign out');
    await screen.findByText('Send code');
    expect([disk.tokens, disk.files.size]).toEqual([null, 0]);
    expect([...disk.values.values()].join()).not.toMatch(
      RegExp(`maya|RTL515|${MAYA.id}`, 'i')
    );
  });

  test('warns of what is unsent, and can be called off', async () => {
    const phone = await chooseMilesOffline();
    phone.runtime.device.dialogs.confirm.mockResolvedValue(false);
    await press('Sign out');
    expect(questionsOn(phone)).toEqual(['Some things are not uploaded yet']);
    expect(phone.disk.tokens).toEqual(TOKENS);
  });

  test('warns that an SOS which has not gone out is given up', async () => {
    const phone = await startClubRun();
    phone.world.set({ airplaneMode: true });
    await queueSos(phone.runtime, CLUB_RUN.id);
    await openSettings(phone);
    phone.runtime.device.dialogs.confirm.mockResolvedValue(false);
    await press('Sign out');
    expect(questionsOn(phone)).toEqual(['Your SOS has not gone out']);
  });

  test('during an SOS still warns that the ride would be lost', async () => {
    const server = safetyServer({ sos: [sampleSos(CLUB_RUN.id)] });
    const phone = await openSettings(await startClubRun({ server }), {
      airplaneMode: true,
    });
    await press('Sign out');
    await screen.findByText('Send code');
    expect(questionsOn(phone)).toEqual([
      'Your SOS is still on',
      'You are recording a ride',
      'Some things are not uploaded yet',
    ]);
  });

  test('mid-ride first finishes the ride on the server', async () => {
    const { server } = await openSettings(await startClubRun());
    await press('Sign out');
    await screen.findByText('Send code');
    expect(server.callsTo(`POST /rides/${CLUB_RUN.id}/finish`)).toHaveLength(1);
  });

  test('mid-ride with no signal asks again before the ride is lost', async () => {
    const phone = await openSettings(await startClubRun(), {
      airplaneMode: true,
    });
    await press('Sign out');
    await screen.findByText('Send code');
    expect(questionsOn(phone)).toEqual([
      'You are recording a ride',
      'Some things are not uploaded yet',
    ]);
  });
});

test('a deletion that does not reach the server leaves the rider signed in', async () => {
  const { disk } = await openSettings(null, { airplaneMode: true });
  await press('Delete my account');
  await press('Delete my account for good');
  await screen.findByText("Can't connect");
  expect(disk.tokens).toEqual(TOKENS);
});
