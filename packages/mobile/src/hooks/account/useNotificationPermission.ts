// Whether the system lets the app notify, looked at again on each return to the app.

import { useEffect, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';

interface NotificationPermission {
  isOff: boolean;
  /** Asks, or opens the system's settings when it will not ask again. */
  turnOn(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { display, links, notifications } = useDevice();
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(
    () =>
      display.watchVisible(isVisible => {
        if (isVisible) notifications.isAllowed().then(setIsAllowed);
      }),
    [display, notifications]
  );

  return {
    isOff: !isAllowed,
    async turnOn() {
      if (await notifications.requestPermission()) setIsAllowed(true);
      else await links.openAppSettings();
    },
  };
}
