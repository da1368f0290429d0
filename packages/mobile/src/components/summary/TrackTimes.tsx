// The line under a summary's title: the day, and from when to when.

import type { Sample } from '@softpedal/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../helpers/facts';
import { useRideDay } from '../../hooks/rides/useRideTime';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';

interface TrackTimesProps {
  samples: Sample[];
  riderName?: string;
  /** At the end of the line. */
  children?: ReactNode;
}

export default function TrackTimes({
  samples,
  riderName,
  children,
}: TrackTimesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rideDay = useRideDay();
  const [first, last] = [samples[0], samples.at(-1)];
  const times =
    first &&
    last &&
    t('tracks.times', { from: format.time(first.t), to: format.time(last.t) });
  return (
    <View style={styles.line}>
      <AppText variant="small" color="quiet" style={styles.facts}>
        {joinFacts([riderName, first && rideDay(first.t), times])}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  facts: { flex: 1 },
});
