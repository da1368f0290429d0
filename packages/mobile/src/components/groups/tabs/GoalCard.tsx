// How far a group has ridden in one week, against its target.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { METRES_PER_UNIT } from '../../../helpers/units';
import { useFormat } from '../../../hooks/useFormat';
import type { GoalPage } from '../../../services/groups';
import AppText from '../../basics/AppText';
import HeadlineCard from '../../basics/HeadlineCard';
import ProgressBar from '../../basics/ProgressBar';

interface GoalCardProps {
  goal: GoalPage;
  week: 'thisWeek' | 'lastWeek';
}

export default function GoalCard({
  goal: { goalKm, totalKm, myKm },
  week,
}: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const whole = (km: number): string =>
    format.wholeDistance(km * METRES_PER_UNIT.km);
  const mine = whole(myKm);
  return (
    <HeadlineCard
      label={t(`groups.goal.${week}.label`)}
      figure={format.distanceFigure(totalKm * METRES_PER_UNIT.km, 0)}
      caption={t('groups.goal.of', { distance: whole(goalKm) })}
    >
      <ProgressBar
        look="onCard"
        label={t('groups.goal.target')}
        share={totalKm / goalKm}
      />
      <AppText variant="small" color="onFillQuiet">
        {totalKm >= goalKm
          ? t('groups.goal.reached', { mine })
          : t(`groups.goal.${week}.short`, {
              left: whole(goalKm - totalKm),
              mine,
            })}
      </AppText>
    </HeadlineCard>
  );
}
