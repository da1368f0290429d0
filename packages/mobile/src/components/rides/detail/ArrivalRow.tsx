// A stop on a ride: when the group gets there, and whether it is open then.

import type { Poi } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  markText,
  STOP_LOOKS,
  stopFlag,
  stopName,
} from '../../../helpers/stops';
import { useFormat } from '../../../hooks/useFormat';
import Badge from '../../basics/Badge';
import Row from '../../lists/Row';

interface ArrivalRowProps {
  stop: Poi;
  isPlanned: boolean;
  onPress(): void;
}

const TONES = { open: 'good', closed: 'danger', unknown: 'quiet' } as const;

export default function ArrivalRow({
  stop,
  isPlanned,
  onPress,
}: ArrivalRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { at, state, timeZone } = stop.opening;
  const arrival = t('rides.arrival', {
    mark: markText(t, format, stop.alongM ?? 0),
    time: format.time(at, timeZone),
  });
  const flag = stopFlag(t, format, stop);

  return (
    <Row
      glyph={STOP_LOOKS[stop.category].glyph}
      title={stopName(t, stop)}
      detail={isPlanned ? arrival : `${t('rides.suggestedStop')}\n${arrival}`}
      trailing={
        flag?.tone === 'warning' ? (
          <Badge {...flag} />
        ) : (
          <Badge label={t(`stops.states.${state}`)} tone={TONES[state]} />
        )
      }
      onPress={onPress}
    />
  );
}
