// The top of a stop's page: what and where it is, and whether it will be open.

import type { Poi } from '@softpedal/shared';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '../../helpers/facts';
import { hoursText, stopFlag, stopName, whereText } from '../../helpers/stops';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../basics/AppText';
import Notice from '../states/Notice';

interface StopSummaryProps {
  stop: Poi;
  /** The stop as a ride passes it. Then `opening` is for that arrival. */
  arrival?: Poi;
}

export default function StopSummary({
  stop,
  arrival,
}: StopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, address, savedCount, opening } = stop;
  const { state, at, changesAt, timeZone } = opening;

  const facts = [
    t(`stops.kinds.${category}`),
    address,
    savedCount > 0 && t('stops.reasons.savedByRiders', { count: savedCount }),
  ];
  const visit = [
    t(`stops.page.${arrival ? 'onArrival' : 'now'}.${state}`, {
      day: format.day(at, timeZone),
      time: format.time(at, timeZone),
    }),
    state !== 'unknown' && changesAt && hoursText(t, format, opening),
  ];
  const plainTone = state === 'open' ? 'good' : 'quiet';

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          {stopName(t, stop)}
        </AppText>
        <AppText variant="small" color="quiet">
          {joinFacts(facts)}
        </AppText>
        {arrival && (
          <AppText variant="small" color="quiet">
            {whereText(t, format, arrival)}
          </AppText>
        )}
      </View>
      <Notice
        glyph={Clock}
        tone={stopFlag(t, format, stop)?.tone ?? plainTone}
        message={visit.filter(Boolean).join('\n')}
      />
    </>
  );
}
