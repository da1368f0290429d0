// The weeks before this one, back to the first with a ride, newest first.

import type { WeekTotals } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import ProgressBar from '../basics/ProgressBar';
import SectionHeader from '../basics/SectionHeader';
import Row from '../lists/Row';

interface PastWeeksProps {
  weeks: WeekTotals[];
}

export default function PastWeeks({ weeks }: PastWeeksProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const oldestRidden = weeks.map(week => week.rides > 0).lastIndexOf(true);
  const longestM = Math.max(...weeks.map(week => week.distanceM));

  return (
    <View>
      <SectionHeader title={t('home.pastWeeks')} />
      {oldestRidden < 0 && (
        <AppText color="quiet">{t('home.noPastWeeks')}</AppText>
      )}
      {weeks.slice(0, oldestRidden + 1).map(week => (
        <Row
          key={week.startsOn}
          title={t('home.weekOf', {
            monday: format.dayAndMonth(week.startsOn, 'UTC'),
          })}
          detail={
            week.rides === 0
              ? t('home.restWeek')
              : t('home.weekTotals', {
                  count: week.rides,
                  time: format.duration(week.movingSeconds),
                  climb: format.height(week.gainM),
                })
          }
          trailing={
            <View style={styles.distance}>
              <AppText variant="strong" style={styles.figure}>
                {format.wholeDistance(week.distanceM)}
              </AppText>
              <ProgressBar
                label={t('home.shareOfBestWeek')}
                share={week.distanceM / longestM}
              />
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  distance: { minWidth: '30%', gap: spacing.xs },
  figure: { textAlign: 'right' },
});
