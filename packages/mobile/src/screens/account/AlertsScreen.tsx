// Which kinds of notification the rider wants.

import type { Alerts } from '@softpedal/shared';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Screen from '../../components/layout/Screen';
import SwitchRow from '../../components/lists/SwitchRow';
import Notice from '../../components/states/Notice';
import { useRuntime } from '../../context/RuntimeContext';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { useAppSelector } from '../../hooks/useStore';
import { changeSettings } from '../../outbox/accountChanges';
import { selectSettings } from '../../store/account';

const KINDS: (keyof Alerts)[] = [
  'invitations',
  'rideReminders',
  'rideChanges',
  'rideMail',
  'crewStarting',
  'offTheBack',
  'messages',
  'followRequests',
];

export default function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const { alerts } = useAppSelector(selectSettings);
  const { isOff, turnOn } = useNotificationPermission();

  return (
    <Screen title={t('account.alerts.title')}>
      {isOff && (
        <Notice
          tone="warning"
          glyph={BellOff}
          message={t('account.alerts.offNotice')}
          action={{ label: t('account.alerts.turnOn'), onPress: turnOn }}
        />
      )}
      <View>
        {KINDS.map(kind => (
          <SwitchRow
            key={kind}
            title={t(`account.alerts.${kind}.name`)}
            detail={t(`account.alerts.${kind}.meaning`)}
            value={alerts[kind]}
            onChange={isOn =>
              changeSettings(outbox, { alerts: { [kind]: isOn } })
            }
          />
        ))}
      </View>
      <AppText variant="small" color="quiet">
        {t('account.alerts.sosAlways')}
      </AppText>
    </Screen>
  );
}
