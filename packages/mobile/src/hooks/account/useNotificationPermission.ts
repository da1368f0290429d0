// Whether the system lets the app notify, looked at again on each return to the app.

import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { askToNotify } from '../../runtime/notifications/permission';
import { selectNotifications } from '../../store/notifications';
import { useAppSelector } from '../useStore';

interface NotificationPermission {
  isOff: boolean;
  /** Asks, or opens the system's settings when it will not ask again. */
  turnOn(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const runtime = useRuntime();
  const { display, links, log, notifications } = runtime.device;
  const [isAllowed, setIsAllowed] = useState(true);
  // The answer may have been given on another screen.
  const hasAsked = useAppSelector(
    state => selectNotifications(state).hasAskedPermission
  );

  useEffect(
    () =>
      display.watchVisible(isVisible => {
        if (isVisible)
          notifications
            .isAllowed()
            .then(setIsAllowed)
            .catch(log.errorIn('check the notification permission'));
      }),
    [display, hasAsked, log, notifications]
  );

  return {
    isOff: !isAllowed,
    async turnOn() {
      if (await askToNotify(runtime)) setIsAllowed(true);
      else await links.openAppSettings();
    },
  };
}
