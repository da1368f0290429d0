// The radar and the power meter on the ride dashboard. With no sensor paired it
// draws nothing.

import CarFront from 'lucide-react-native/icons/car-front';
import Radar from 'lucide-react-native/icons/radar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadingText } from '../../hooks/sensors/useReadingText';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectPowerW,
  selectVehicleDistancesM,
} from '../../store/riding/sensorReadings';
import { selectHasSensor } from '../../store/riding/sensors';
import MapChip, { type MapChipProps } from '../map/MapChip';

function radarSign(
  distancesM: number[] | null
): Pick<MapChipProps, 'glyph' | 'look'> {
  if (!distancesM) return { glyph: TriangleAlert, look: 'warm' };
  if (distancesM.length > 0) return { glyph: CarFront, look: 'alarm' };
  return { glyph: Radar, look: 'good' };
}

export default function SensorChips(): ReactElement {
  const { t } = useTranslation();
  const text = useReadingText();
  const hasRadar = useAppSelector(state => selectHasSensor(state, 'radar'));
  const hasMeter = useAppSelector(state => selectHasSensor(state, 'power'));
  const distancesM = useAppSelector(selectVehicleDistancesM);
  const powerW = useAppSelector(selectPowerW);

  return (
    <>
      {hasRadar && (
        <MapChip {...radarSign(distancesM)} label={text.radar(distancesM)} />
      )}
      {hasMeter && (
        <MapChip
          glyph={Zap}
          look={powerW === null ? 'silent' : 'warm'}
          label={text.power(powerW)}
          spokenLabel={powerW === null ? t('sensors.noPower') : undefined}
        />
      )}
    </>
  );
}
