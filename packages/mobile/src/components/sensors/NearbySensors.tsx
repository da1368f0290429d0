// The sensors that a scan finds. Pressing one pairs it.

import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import type { Advert } from '../../device/bluetooth';
import { useNearbySensors } from '../../hooks/sensors/useNearbySensors';
import { kindOf, pairSensor, type PairingOutcome } from '../../sensors/pairing';
import AppText from '../basics/AppText';
import Badge from '../basics/Badge';
import Row from '../lists/Row';
import Notice from '../states/Notice';
import Spinner from '../states/Spinner';
import { SENSOR_GLYPHS } from './sensorGlyphs';

interface NearbySensorsProps {
  onPaired(): void;
}

export default function NearbySensors({
  onPaired,
}: NearbySensorsProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const adverts = useNearbySensors();
  const [pairingId, setPairingId] = useState<string | null>(null);
  const [problem, setProblem] = useState<Exclude<PairingOutcome, 'paired'>>();

  async function pair(advert: Advert): Promise<void> {
    if (pairingId) return;
    setPairingId(advert.deviceId);
    setProblem(undefined);
    const outcome = await pairSensor(runtime, advert);
    setPairingId(null);
    if (outcome === 'paired') onPaired();
    else setProblem(outcome);
  }

  return (
    <>
      <AppText color="quiet">{t('sensors.scan.hint')}</AppText>
      {problem && (
        <Notice tone="danger" message={t(`sensors.scan.${problem}`)} />
      )}
      <View>
        {adverts.map(advert => {
          const kind = kindOf(advert.services);
          const isPairing = advert.deviceId === pairingId;
          return (
            <Row
              key={advert.deviceId}
              glyph={kind ? SENSOR_GLYPHS[kind] : Bluetooth}
              title={advert.name || t('sensors.scan.unnamed')}
              detail={kind && t(`sensors.kinds.${kind}`)}
              trailing={
                isPairing && <Badge label={t('sensors.scan.pairing')} />
              }
              chevron={!isPairing}
              onPress={() => pair(advert)}
            />
          );
        })}
        <Spinner />
      </View>
    </>
  );
}
