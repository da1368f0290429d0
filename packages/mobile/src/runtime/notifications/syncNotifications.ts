// Starts everything to do with notifications.

import type { Core } from '../../services/core';
import { selectIsSignedIn } from '../../store/account';
import { connected } from '../../store/connection';
import { requestPermissionWhenRelevant } from './permission';
import { scheduleRideReminders } from './rideReminders';
import { showArrivals } from './showArrivals';

function nameChannels({ device, i18n }: Core): void {
  // The language is first set when the stored account has been read.
  i18n.on('languageChanged', () =>
    device.notifications.nameChannels(
      i18n.t('notifications.channels', { returnObjects: true })
    )
  );
}

/** Once for each launch or sign-in, since the server keeps it by session. */
function registerPushToken({ device, http, listen, watch }: Core): void {
  let isRegistered = false;
  watch(selectIsSignedIn, () => (isRegistered = false));
  listen({
    actionCreator: connected,
    async effect() {
      const token = isRegistered ? null : await device.push.token();
      if (!token) return;
      await http.request({
        method: 'PUT',
        url: '/me/push-token',
        data: { token },
      });
      isRegistered = true;
    },
  });
}

export function syncNotifications(core: Core): void {
  nameChannels(core);
  registerPushToken(core);
  requestPermissionWhenRelevant(core);
  showArrivals(core);
  scheduleRideReminders(core);
}
