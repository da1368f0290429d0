// Offers to turn notifications on, for as long as they are off.

import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppSelector } from '../../hooks/useStore';
import { askToNotify } from '../../runtime/notifications/permission';
import { selectSettings } from '../../store/account';
import { selectNotifications } from '../../store/notifications';
import Notice from '../states/Notice';

export default function NotificationsOff(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { display, links, notifications } = runtime.device;
  const [isAllowed, setIsAllowed] = useState(true);
  const { alerts } = useAppSelector(selectSettings);
  const hasAsked = useAppSelector(
    state => selectNotifications(state).hasAskedPermission
  );

  useEffect(
    () =>
      display.watchVisible(() => notifications.isAllowed().then(setIsAllowed)),
    [display, hasAsked, notifications]
  );

  async function turnOn(): Promise<void> {
    const isGranted = await askToNotify(runtime);
    setIsAllowed(isGranted);
    // The system puts its question only once.
    if (!isGranted && hasAsked) await links.openAppSettings();
  }

  if (isAllowed || !alerts.messages) return null;
  return (
    <Notice
      glyph={BellOff}
      message={t('notifications.off')}
      action={{ label: t('notifications.turnOn'), onPress: turnOn }}
    />
  );
}
