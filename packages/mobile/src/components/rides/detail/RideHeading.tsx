// A ride's title, pace and time, its event's pace groups, and what has become of it.

import type { Ride } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../helpers/facts';
import { repeatOf } from '../../../helpers/rides/rides';
import { usePaceLabel } from '../../../hooks/groups/usePaceLabel';
import { useRideTime } from '../../../hooks/rides/useRideTime';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Badge from '../../basics/Badge';
import PaceGroupSwitch from './PaceGroupSwitch';
import PlanNotice from './PlanNotice';

interface RideHeadingProps {
  ride: Ride;
}

export default function RideHeading({ ride }: RideHeadingProps): ReactElement {
  const { t } = useTranslation();
  const paceLabel = usePaceLabel();
  const when = useRideTime(ride);
  const whose = ride.groupName ?? t(`rides.kinds.${ride.visibility}`);
  const repeats = ride.repeat && t(`planning.repeat.${repeatOf(ride)}`);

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
          {joinFacts([when, repeats, whose])}
        </AppText>
      </View>
      {ride.paceGroups.length > 0 && <PaceGroupSwitch ride={ride} />}
      <PlanNotice ride={ride} />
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
