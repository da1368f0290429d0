import { runOn } from './nativeMocks';
import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Alert, AppState, Linking } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { Passkey } from 'react-native-passkey';
import { createLinks } from '../links/links';
import { createMailbox } from '../mailbox';
import { passkeys } from '../passkeys';
import { dialogs, display, locale } from '../system';

const links = createLinks(createMailbox());

test.each([
  ['ios', 'sms:/open?addresses=+447700900123&body=Help%20%26%20hurry'],
  ['android', 'sms:+447700900123?body=Help%20%26%20hurry'],
])('on %s a text message opens filled in', async (platform, url) => {
  runOn(platform);
  await links.composeText(['+44 7700 900-123'], 'Help & hurry');
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test.each([
  ['ios', 'maps://?ll=50,8&q=Quay%20north'],
  ['android', 'geo:50,8?q=50,8(Quay%20north)'],
])('on %s a place opens in the maps app', async (platform, url) => {
  runOn(platform);
  await links.openMaps({ lat: 50, lng: 8 }, 'Quay (north)');
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('the app counts as visible under a system prompt', () => {
  const reports = [];
  display.watchVisible(isVisible => reports.push(isVisible));
  const [, onState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active', 'inactive', 'background'].forEach(onState);
  expect(reports).toEqual([true, false]);
});

test.each([
  ['Pacific/Auckland', 'Pacific/Auckland'],
  ['GMT+05:30', undefined],
])('a phone set to %s reports the time zone %s', (setting, timeZone) => {
  getTimeZone.mockReturnValueOnce(setting);
  expect(locale.timeZone()).toBe(timeZone);
});

test('the screen stays on until the last holder lets go', () => {
  const leaveDashboard = display.keepAwake();
  const endVoiceNote = display.keepAwake();
  endVoiceNote();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  leaveDashboard();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('dismissing a question answers no', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, { onDismiss }) =>
      onDismiss()
    );
  expect(
    await dialogs.confirm({
      title: 'Finish?',
      confirmLabel: 'Finish',
      cancelLabel: 'Cancel',
    })
  ).toBe(false);
});

test('dismissing the passkey prompt is no error', async () => {
  Passkey.get.mockRejectedValue({ error: 'UserCancelled' });
  expect(await passkeys.assert({})).toBeNull();
});
