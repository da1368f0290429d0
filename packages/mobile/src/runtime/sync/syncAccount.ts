// Keeps the phone's copy of the account in step with the server, and the app
// in the rider's language.

import { bestLanguage } from '../../i18n';
import { changeProfile } from '../../outbox/accountChanges';
import type { Client } from '../../outbox/client';
import { meApi } from '../../services/account/me';
import {
  selectIsSignedIn,
  selectUser,
  settingsFetched,
  userFetched,
} from '../../store/account';
import { keepInStore } from './keepInStore';

/**
 * Only when the app is opened, and not when the account changes: two phones in
 * two zones would otherwise overrule each other for ever.
 */
function followPhoneTimeZone({ device, outbox, store, watch }: Client): void {
  function follow(): void {
    const state = store.getState();
    const timeZone = device.locale.timeZone();
    if (!timeZone || !selectIsSignedIn(state)) return;
    if (timeZone !== selectUser(state)?.timeZone)
      changeProfile(outbox, { timeZone }).catch(
        device.log.errorIn('change the time zone')
      );
  }

  watch(selectIsSignedIn, follow);
  device.display.watchVisible(isVisible => isVisible && follow());
}

export function syncAccount(client: Client): void {
  const { device, i18n, watch } = client;

  keepInStore(client, {
    endpoint: meApi.endpoints.getMe,
    selectKept: state => state.account.user,
    fetched: userFetched,
  });
  keepInStore(client, {
    endpoint: meApi.endpoints.getSettings,
    selectKept: state => state.account.settings,
    fetched: settingsFetched,
  });
  watch(
    state => selectUser(state)?.language,
    language =>
      i18n.changeLanguage(
        language ?? bestLanguage(device.locale.languageTags())
      )
  );

  followPhoneTimeZone(client);
}
