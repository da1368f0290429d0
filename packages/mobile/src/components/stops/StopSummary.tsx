// The top of a stop's page: what and where it is, and whether it will be open.

import type { Poi } from '@softpedal/shared';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '../../helpers/facts';
import {
  hoursText,
  openingFlag,
  stopName,
  whereText,
  windowText,
} from '../../helpers/routes/stops';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../basics/AppText';
import Notice from '../states/Notice';

interface StopSummaryProps {
  stop: Poi;
}

export default function StopSummary({ stop }: StopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, address, savedCount, opening } = stop;
  const { state, at, changesAt, timeZone } = opening;
  const isOnRoute = stop.alongM !== undefined;

  const facts = [
    t(`stops.kinds.${category}`),
    address,
    savedCount > 0 && t('stops.reasons.savedByRiders', { count: savedCount }),
  ];
  const visit = [
    t(
      isOnRoute || state === 'opening' || state === 'closing'
        ? `stops.page.onArrival.${state}`
        : `stops.page.now.${state}`,
      {
        day: format.day(at, timeZone),
        time: windowText(t, format, opening),
      }
    ),
    changesAt && hoursText(t, format, opening),
  ];

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          {stopName(t, stop)}
        </AppText>
        <AppText variant="small" color="quiet">
          {joinFacts(facts)}
        </AppText>
        {isOnRoute && (
          <AppText variant="small" color="quiet">
            {joinFacts([
              stop.planned && t('stops.planned'),
              whereText(t, format, stop),
            ])}
          </AppText>
        )}
      </View>
      <Notice
        glyph={Clock}
        tone={openingFlag(t, format, opening).tone}
        message={visit.filter(Boolean).join('\n')}
      />
    </>
  );
}
