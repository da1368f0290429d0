// Offers to turn notifications on, for as long as they are off.

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../store/account';
import Notice from '../states/Notice';

export default function NotificationsOff(): ReactElement | null {
  const { t } = useTranslation();
  const { alerts } = useAppSelector(selectSettings);
  const { isOff, turnOn } = useNotificationPermission();

  if (!isOff || !alerts.messages) return null;
  return (
    <Notice
      glyph={BellOff}
      message={t('notifications.off')}
      action={{ label: t('notifications.turnOn'), onPress: turnOn }}
    />
  );
}
