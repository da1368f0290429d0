// Keeps the phone's copy of the account in step with the server, and the app
// in the rider's language.

import { bestLanguage } from '../i18n';
import { meApi } from '../services/me';
import { selectUser, settingsFetched, userFetched } from '../store/account';
import type { Core } from './createCore';
import { keepFetched } from './syncQueries';

export function syncAccount(core: Core): void {
  const { device, i18n, listen, store, watch } = core;
  const { getMe, getSettings } = meApi.endpoints;

  keepFetched(core, getMe.initiate());
  listen({
    matcher: getMe.matchFulfilled,
    effect({ payload }) {
      store.dispatch(userFetched(payload));
    },
  });

  keepFetched(core, getSettings.initiate());
  listen({
    matcher: getSettings.matchFulfilled,
    effect({ payload }) {
      store.dispatch(settingsFetched(payload));
    },
  });

  watch(
    state => selectUser(state)?.language,
    language =>
      i18n.changeLanguage(
        language ?? bestLanguage(device.locale.languageTags())
      )
  );
}
