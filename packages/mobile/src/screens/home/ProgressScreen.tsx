// This week in full, the weekly goal, and the weeks before.

import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FigureTiles from '../../components/basics/FigureTiles';
import Button from '../../components/controls/Button';
import GoalForm from '../../components/home/GoalForm';
import PastWeeks from '../../components/home/PastWeeks';
import WeekCard from '../../components/home/WeekCard';
import Screen from '../../components/layout/Screen';
import Sheet from '../../components/layout/Sheet';
import Loaded from '../../components/states/Loaded';
import { useProgress } from '../../hooks/home/useProgress';
import { useFormat } from '../../hooks/useFormat';

export default function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = useProgress();
  const [isSettingGoal, setIsSettingGoal] = useState(false);
  const closeGoal = (): void => setIsSettingGoal(false);

  return (
    <Screen title={t('home.progress')}>
      <WeekCard progress={progress.currentData} />
      <Button
        look="secondary"
        glyph={Target}
        label={t('home.goal.set')}
        onPress={() => setIsSettingGoal(true)}
      />
      <Loaded query={progress}>
        {({ thisWeek, pastWeeks }) => (
          <>
            <FigureTiles
              figures={[
                {
                  label: t('home.rides', { count: thisWeek.rides }),
                  value: format.number(thisWeek.rides),
                },
                {
                  label: t('home.moving'),
                  value: format.duration(thisWeek.movingSeconds),
                },
                {
                  label: t('home.climb'),
                  value: format.height(thisWeek.gainM),
                },
              ]}
            />
            <PastWeeks weeks={pastWeeks} />
          </>
        )}
      </Loaded>
      {isSettingGoal && (
        <Sheet title={t('home.goal.title')} onClose={closeGoal}>
          <GoalForm onDone={closeGoal} />
        </Sheet>
      )}
    </Screen>
  );
}
