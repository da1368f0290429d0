// A stop on a ride: when the group gets there, and whether it is open then.

import type { Poi } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  markText,
  openingFlag,
  STOP_LOOKS,
  stopName,
  windowText,
} from '../../helpers/routes/stops';
import { useFormat } from '../../hooks/useFormat';
import Badge from '../basics/Badge';
import Row from '../lists/Row';

interface RideStopRowProps {
  stop: Poi;
  onPress(): void;
}

export default function RideStopRow({
  stop,
  onPress,
}: RideStopRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const arrival = t('stops.markAndArrival', {
    mark: markText(t, format, stop.alongM ?? 0, 0),
    time: windowText(t, format, stop.opening),
  });
  return (
    <Row
      glyph={STOP_LOOKS[stop.category].glyph}
      title={stopName(t, stop)}
      detail={stop.planned ? arrival : `${t('stops.suggested')}\n${arrival}`}
      trailing={<Badge {...openingFlag(t, format, stop.opening)} />}
      onPress={onPress}
    />
  );
}
