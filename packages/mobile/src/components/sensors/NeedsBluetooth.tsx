// Asks for Bluetooth, and says so while it is off or refused.

import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useBluetoothState } from '../../hooks/sensors/useBluetoothState';
import Notice from '../states/Notice';

/** Its children are mounted once Bluetooth is ready. */
export default function NeedsBluetooth({
  children,
}: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const state = useBluetoothState();
  if (state === null) return null;
  if (state === 'ready') return children;

  const openSettings = {
    label: t('common.openSettings'),
    onPress: links.openAppSettings,
  };
  return (
    <Notice
      tone="warning"
      glyph={BluetoothOff}
      message={t(`sensors.scan.${state}`)}
      action={state === 'refused' ? openSettings : undefined}
    />
  );
}
