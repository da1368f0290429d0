// A ride's title, pace and time, and whether it is cancelled or over.

import type { Ride } from '@softpedal/shared';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaceLabel } from '../../../hooks/rides/usePaceLabel';
import { useRideTime } from '../../../hooks/rides/useRideTime';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Badge from '../../basics/Badge';
import Notice from '../../states/Notice';

interface RideHeadingProps {
  ride: Ride;
}

export default function RideHeading({ ride }: RideHeadingProps): ReactElement {
  const { t } = useTranslation();
  const paceLabel = usePaceLabel();
  const when = useRideTime(ride);
  const whose = ride.groupName ?? t(`rides.kinds.${ride.visibility}`);

  return (
    <>
      <View style={styles.words}>
        <View style={styles.top}>
          <AppText role="heading" variant="heading" style={styles.shrinks}>
            {ride.title}
          </AppText>
          {ride.pace && ride.paceBand !== null && (
            <View style={styles.shrinks}>
              <Badge label={paceLabel({ ...ride.pace, name: ride.paceBand })} />
            </View>
          )}
        </View>
        <AppText variant="small" color="quiet">
          {`${when} · ${whose}`}
        </AppText>
      </View>
      {ride.state === 'cancelled' && (
        <Notice
          tone="danger"
          glyph={CalendarX}
          message={t('rides.wasCancelled')}
        />
      )}
      {ride.state === 'finished' && (
        <Notice glyph={CircleCheck} message={t('rides.hasFinished')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  shrinks: { flexShrink: 1 },
});
