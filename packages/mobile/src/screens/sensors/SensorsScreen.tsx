// The rider's radars and power meters with their live readings, and pairing more.

import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import SectionHeader from '../../components/basics/SectionHeader';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import Sheet from '../../components/layout/Sheet';
import NearbySensors from '../../components/sensors/NearbySensors';
import NeedsBluetooth from '../../components/sensors/NeedsBluetooth';
import SensorRow from '../../components/sensors/SensorRow';
import SensorStatus from '../../components/sensors/SensorStatus';
import EmptyState from '../../components/states/EmptyState';
import { useRuntime } from '../../context/RuntimeContext';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectUnpairedSensors,
  useListSensorsQuery,
} from '../../services/account/sensors';
import { selectPairedSensors } from '../../store/riding/sensors';

export default function SensorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { sensors } = useRuntime();
  const format = useFormat();
  const paired = useAppSelector(selectPairedSensors);
  const unpaired = useAppSelector(selectUnpairedSensors);
  const [isScanning, setIsScanning] = useState(false);
  const startScan = (): void => setIsScanning(true);
  const endScan = (): void => setIsScanning(false);

  useListSensorsQuery();
  useEffect(() => sensors.hold(), [sensors]);

  return (
    <Screen
      title={t('sensors.title')}
      footer={
        <Button glyph={Plus} label={t('sensors.add')} onPress={startScan} />
      }
    >
      {paired.length + unpaired.length === 0 && (
        <EmptyState
          glyph={Radar}
          title={t('sensors.empty.title')}
          message={t('sensors.empty.message')}
        />
      )}
      {paired.length > 0 && (
        <>
          {!isScanning && <NeedsBluetooth />}
          <View>
            <SectionHeader title={t('sensors.onThisPhone')} />
            {paired.map(sensor => (
              <SensorRow
                key={sensor.id}
                sensor={sensor}
                detail={<SensorStatus sensor={sensor} />}
              />
            ))}
          </View>
          <AppText variant="small" color="quiet">
            {t('sensors.pairedHint')}
          </AppText>
        </>
      )}
      {unpaired.length > 0 && (
        <View>
          <SectionHeader title={t('sensors.elsewhere')} />
          {unpaired.map(sensor => (
            <SensorRow
              key={sensor.id}
              sensor={sensor}
              detail={t('sensors.pairAgain', {
                date: format.date(sensor.lastSeen),
              })}
              onPress={startScan}
            />
          ))}
        </View>
      )}
      {isScanning && (
        <Sheet title={t('sensors.add')} onClose={endScan}>
          <NeedsBluetooth>
            <NearbySensors onPaired={endScan} />
          </NeedsBluetooth>
        </Sheet>
      )}
    </Screen>
  );
}
