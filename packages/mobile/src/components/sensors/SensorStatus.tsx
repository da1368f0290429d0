// What a paired sensor is doing, as the text of its row: the connection, the
// battery and the latest reading.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FACT_SEPARATOR, joinFacts } from '../../helpers/facts';
import { useReadingText } from '../../hooks/sensors/useReadingText';
import { useAppSelector } from '../../hooks/useStore';
import { selectSensorReading } from '../../store/riding/sensorReadings';
import type { PairedSensor } from '../../store/riding/sensors';
import AppText from '../basics/AppText';

const LOW_BATTERY_PERCENT = 20;

interface SensorStatusProps {
  sensor: PairedSensor;
}

export default function SensorStatus({
  sensor: { id, kind },
}: SensorStatusProps): ReactNode {
  const { t } = useTranslation();
  const text = useReadingText();
  const reading = useAppSelector(state => selectSensorReading(state, id));
  if (!reading) return t('sensors.notConnected');

  const { batteryPercent: percent, cadenceRpm: rpm } = reading;
  const isLow = percent !== null && percent <= LOW_BATTERY_PERCENT;
  return (
    <>
      <AppText variant="small" color="good">
        {t('sensors.connected')}
      </AppText>
      {percent !== null && (
        <>
          {FACT_SEPARATOR}
          <AppText variant="small" color={isLow ? 'warning' : 'quiet'}>
            {t(isLow ? 'sensors.batteryLow' : 'sensors.battery', { percent })}
          </AppText>
        </>
      )}
      {'\n'}
      <AppText variant="label">
        {joinFacts([
          kind === 'radar'
            ? text.radar(reading.vehicleDistancesM)
            : text.power(reading.powerW),
          rpm !== null && t('sensors.cadence', { rpm }),
        ])}
      </AppText>
    </>
  );
}
