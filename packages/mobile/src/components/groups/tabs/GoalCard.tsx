// How far a group has ridden in one week, against its target.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { contributionM, goalFigures } from '../../../helpers/goals';
import { METRES_PER_UNIT } from '../../../helpers/units';
import { useFormat } from '../../../hooks/useFormat';
import type { GoalPage } from '../../../services/groups/groups';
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
  const { isReached, riddenM, goalM } = goalFigures(
    totalKm * METRES_PER_UNIT.km,
    goalKm * METRES_PER_UNIT.km,
    format.units
  );
  const mine = format.wholeDistance(contributionM(myKm, format.units));
  return (
    <HeadlineCard
      label={t(`groups.goal.${week}.label`)}
      figure={format.distanceFigure(riddenM, 0)}
      caption={t('groups.goal.of', { distance: format.wholeDistance(goalM) })}
    >
      <ProgressBar
        look="onCard"
        label={t('groups.goal.target')}
        share={totalKm / goalKm}
      />
      <AppText variant="small" color="onFillQuiet">
        {isReached
          ? t('groups.goal.reached', { mine })
          : t(`groups.goal.${week}.short`, {
              left: format.wholeDistance(goalM - riddenM),
              mine,
            })}
      </AppText>
    </HeadlineCard>
  );
}
