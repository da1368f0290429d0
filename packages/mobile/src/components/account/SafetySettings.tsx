// The part of Settings for who sees the rider, and who hears of an SOS.

import { useNavigation } from '@react-navigation/native';
import type { ShareDefault } from '@softpedal/shared';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppSelector } from '../../hooks/useStore';
import { changeSettings } from '../../outbox/accountChanges';
import { selectSettings } from '../../store/account';
import { selectContacts, selectZones } from '../../store/safety/safety';
import SectionHeader from '../basics/SectionHeader';
import Row from '../lists/Row';
import UnsentChanges from '../safety/UnsentChanges';
import ChoiceSetting from './ChoiceSetting';
import LeaderContactsSetting from './LeaderContactsSetting';

const WIDEST_FIRST: ShareDefault[] = ['everyone', 'group', 'followers', 'none'];

export default function SafetySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const settings = useAppSelector(selectSettings);
  const zones = useAppSelector(selectZones);
  const contacts = useAppSelector(selectContacts);
  return (
    <View>
      <SectionHeader title={t('account.settings.safety')} />
      <UnsentChanges kind="settings" />
      <ChoiceSetting
        glyph={RadioTower}
        title={t('account.sharing.title')}
        intro={t('account.sharing.intro')}
        options={WIDEST_FIRST.map(value => ({
          value,
          label: t(`account.sharing.${value}.name`),
          meaning: t(`account.sharing.${value}.meaning`),
        }))}
        value={settings.shareDefault}
        onChange={shareDefault => changeSettings(outbox, { shareDefault })}
      />
      <Row
        chevron
        glyph={Shield}
        title={t('account.settings.zones')}
        detail={t('account.settings.zoneCount', { count: zones?.length ?? 0 })}
        onPress={() => navigation.navigate('Zones')}
      />
      <Row
        chevron
        glyph={HeartPulse}
        title={t('account.settings.contacts')}
        detail={t('account.settings.contactCount', {
          count: contacts?.length ?? 0,
        })}
        onPress={() => navigation.navigate('Contacts')}
      />
      <LeaderContactsSetting />
    </View>
  );
}
