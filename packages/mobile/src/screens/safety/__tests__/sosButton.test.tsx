import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CLUB_RUN,
  startClubRun,
} from '../../../../dev/testing/records/recording';
import {
  safetyServer,
  sampleZone,
} from '../../../../dev/testing/records/safety';
import { showApp } from '../../../../dev/testing/showApp';

async function openDashboard(stored = {}) {
  const phone = await startClubRun({ server: safetyServer(stored) });
  await showApp(phone, `softpedal://rides/${CLUB_RUN.id}/live`);
  const button = await screen.findByLabelText('SOS');
  const fire = (...event) => act(async () => fireEvent(button, ...event));
  return {
    fire,
    alarms: () => phone.server.callsTo(`POST /rides/${CLUB_RUN.id}/sos`),
    async hold(ms) {
      await fire('pressIn');
      await act(() => phone.clock.skip(ms));
      await fire('pressOut');
    },
  };
}

test('two holds of under two seconds send nothing', async () => {
  const { alarms, hold } = await openDashboard();
  await hold(1900);
  await hold(1900);
  expect(alarms()).toEqual([]);
});

test('a screen reader sends an SOS with no hold', async () => {
  const { alarms, fire } = await openDashboard();
  await fire('accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  expect(alarms()).toHaveLength(1);
});

test('an SOS with no contacts says so', async () => {
  await (await openDashboard()).hold(2000);
  expect(
    await screen.findByText(/You have no emergency contacts/)
  ).toBeOnTheScreen();
});

test('an SOS inside a zone says that the position is hidden', async () => {
  await (await openDashboard({ zones: [sampleZone()] })).hold(2000);
  expect(await screen.findByText(/your position is hidden/)).toBeOnTheScreen();
});
