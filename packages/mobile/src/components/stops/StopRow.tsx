// One stop in a list: where it is and, if asked, how the riders will find it.

import type { Poi } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../helpers/facts';
import {
  hoursText,
  plannedFlag,
  reasonsText,
  STOP_LOOKS,
  stopFlag,
  stopName,
  whereText,
  windowText,
} from '../../helpers/routes/stops';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import AppText from '../basics/AppText';
import Badge from '../basics/Badge';
import Row, { type RowProps } from '../lists/Row';

interface StopRowProps extends Pick<RowProps, 'onPress' | 'control'> {
  stop: Poi;
  /** False while nobody knows when the route will be ridden. */
  showsHours?: boolean;
}

export default function StopRow({
  stop,
  showsHours = true,
  ...row
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const { alongM, opening } = stop;

  const times = [
    alongM !== undefined &&
      opening.state !== 'closed' &&
      t('stops.arrive', { time: windowText(t, format, opening) }),
    hoursText(t, format, opening),
  ];
  const visit = isNarrow ? times : [joinFacts(times)];
  const lines = [whereText(t, format, stop), ...(showsHours ? visit : [])];

  const flag = showsHours ? stopFlag(t, format, stop) : plannedFlag(t, stop);
  const hasBadge = !row.control && !isNarrow;
  const remark = joinFacts([
    !hasBadge && flag?.label,
    flag?.tone === 'good' && reasonsText(t, stop),
  ]);

  return (
    <Row
      {...row}
      title={stopName(t, stop)}
      glyph={STOP_LOOKS[stop.category].glyph}
      besideTitle={flag && hasBadge && <Badge {...flag} />}
      detail={
        <>
          {lines.filter(Boolean).join('\n')}
          {flag && remark !== '' && (
            <AppText variant="small" color={flag.tone}>
              {`\n${remark}`}
            </AppText>
          )}
        </>
      }
    />
  );
}
