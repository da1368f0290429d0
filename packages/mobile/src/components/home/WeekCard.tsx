// This week's distance against the rider's goal, day by day.

import type { WeeklyProgress } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goalDecimals, goalFigures } from '../../helpers/goals';
import { METRES_PER_UNIT } from '../../helpers/units';
import { useToday } from '../../hooks/home/useToday';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import HeadlineCard from '../basics/HeadlineCard';
import ProgressBar from '../basics/ProgressBar';
import DayBars from './DayBars';

interface WeekCardProps {
  /** Without it the card shows a dash. */
  progress: WeeklyProgress | undefined;
}

export default function WeekCard({ progress }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone, weeklyGoalKm } = useMe();
  const date = useToday(timeZone);
  const goalM = weeklyGoalKm * METRES_PER_UNIT.km;
  const distanceM = progress?.thisWeek.distanceM ?? 0;
  const decimals = goalDecimals(goalM, format.units);
  const goal =
    goalM > 0 ? goalFigures(distanceM, goalM, format.units, decimals) : null;
  const shownM = goal?.riddenM ?? distanceM;
  const today = progress?.days.find(
    day => format.longDay(day.date, 'UTC') === date
  );

  function label(): string {
    // With no signal, the copy on the phone can be of an earlier week.
    if (progress && !today) {
      const monday = format.dayAndMonth(progress.thisWeek.startsOn, 'UTC');
      return t('home.weekOf', { monday });
    }
    return t(goal?.isReached ? 'home.goalReached' : 'home.thisWeek');
  }

  return (
    <HeadlineCard
      label={label()}
      figure={progress ? format.distanceFigure(shownM, decimals) : '–'}
      caption={
        goal
          ? t('home.ofGoal', {
              goal: format.longDistance(goal.goalM, decimals),
            })
          : format.distanceUnit
      }
    >
      {goal && (
        <ProgressBar
          look="onCard"
          label={t('home.goal.title')}
          share={distanceM / goalM}
        />
      )}
      <DayBars days={progress?.days ?? []} today={today} />
    </HeadlineCard>
  );
}
