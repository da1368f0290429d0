// The part of Settings for the voice, sensors, notifications and uploads.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { useAppSelector } from '../../hooks/useStore';
import { selectUploads } from '../../outbox/uploads';
import { selectRecording } from '../../store/riding/recording';
import { selectPairedSensors } from '../../store/riding/sensors';
import SectionHeader from '../basics/SectionHeader';
import Row from '../lists/Row';
import VoiceSettings from './VoiceSettings';

export default function PhoneSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sensors = useAppSelector(selectPairedSensors);
  const uploads = useAppSelector(selectUploads);
  const isRiding = useAppSelector(state => selectRecording(state) !== null);
  const { isOff } = useNotificationPermission();
  return (
    <View>
      <SectionHeader title={t('account.settings.phone')} />
      <VoiceSettings />
      <Row
        chevron
        glyph={Bluetooth}
        title={t('sensors.title')}
        detail={t('account.settings.sensorCount', { count: sensors.length })}
        onPress={() => navigation.navigate('Sensors')}
      />
      <Row
        chevron
        glyph={isOff ? BellOff : Bell}
        title={t('account.alerts.title')}
        detail={isOff && t('account.alerts.off')}
        onPress={() => navigation.navigate('Alerts')}
      />
      <Row
        chevron
        glyph={CloudUpload}
        title={t('account.settings.uploads')}
        detail={
          isRiding && uploads.length === 0
            ? t('account.settings.uploadsWhileRiding')
            : t('account.settings.uploadCount', { count: uploads.length })
        }
        onPress={() => navigation.navigate('Uploads')}
      />
    </View>
  );
}
