// A sensor by its name, with the button that forgets it.

import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { forgetSensor } from '../../sensors/pairing';
import type { PairedSensor } from '../../store/riding/sensors';
import RoundButton from '../controls/RoundButton';
import Row, { type RowProps } from '../lists/Row';
import { SENSOR_GLYPHS } from './sensorGlyphs';

interface SensorRowProps extends Pick<RowProps, 'detail' | 'onPress'> {
  sensor: PairedSensor;
}

export default function SensorRow({
  sensor,
  ...row
}: SensorRowProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const name = sensor.name || t(`sensors.kinds.${sensor.kind}`);

  async function forget(): Promise<void> {
    const isSure = await confirm({
      title: t('sensors.forget.title', { name }),
      message: t('sensors.forget.message'),
      confirmLabel: t('sensors.forget.confirm'),
    });
    if (isSure) await forgetSensor(runtime, sensor.id);
  }

  return (
    <Row
      {...row}
      glyph={SENSOR_GLYPHS[sensor.kind]}
      title={name}
      control={
        <RoundButton
          look="bare"
          glyph={Trash}
          label={t('sensors.forget.label', { name })}
          onPress={forget}
        />
      }
    />
  );
}
