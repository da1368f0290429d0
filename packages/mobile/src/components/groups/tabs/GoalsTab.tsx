// A group's weekly target, and what each rider has added to it.

import { DAY_MS, type Contribution } from '@softpedal/shared';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { contributionM } from '../../../helpers/goals';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { useGetGroupGoalInfiniteQuery } from '../../../services/groups/groups';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Avatar from '../../basics/Avatar';
import SectionHeader from '../../basics/SectionHeader';
import Button from '../../controls/Button';
import PagedList from '../../lists/PagedList';
import Row from '../../lists/Row';
import EmptyState from '../../states/EmptyState';
import GoalCard from './GoalCard';
import type { TabProps } from './TabStrip';

export default function GoalsTab({ group }: TabProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const [at, setAt] = useState<string>();
  const query = useGetGroupGoalInfiniteQuery({ groupId: group.id, at });
  const goal = query.currentData?.pages[0];
  const goalKm = goal?.goalKm ?? group.weeklyGoalKm;
  const week = at ? 'lastWeek' : 'thisWeek';

  function switchWeek(weekStartsAt: string): void {
    const dayBefore = new Date(Date.parse(weekStartsAt) - DAY_MS);
    setAt(at ? undefined : dayBefore.toISOString());
  }

  const rowOf = ({ rider, km }: Contribution): ReactElement => (
    <Row
      title={rider.id === me.id ? t('groups.goal.you') : rider.displayName}
      detail={t('groups.goal.share', {
        percent: format.number(Math.floor((100 * km) / goalKm)),
      })}
      leading={<Avatar {...rider} />}
      trailing={
        <AppText variant="strong">
          {format.wholeDistance(contributionM(km, format.units))}
        </AppText>
      }
    />
  );

  return (
    <PagedList
      query={query}
      keyOf={({ rider }) => rider.id}
      renderItem={rowOf}
      header={
        goal && (
          <View style={styles.header}>
            <GoalCard goal={goal} week={week} />
            <SectionHeader
              title={t('groups.goal.riders')}
              trailing={
                <Button
                  look="text"
                  label={t(`groups.goal.${week}.switch`)}
                  onPress={() => switchWeek(goal.weekStartsAt)}
                />
              }
            />
          </View>
        )
      }
      empty={
        <EmptyState
          glyph={Target}
          title={t(`groups.goal.${week}.empty`)}
          message={t('groups.goal.advice')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.s, marginTop: spacing.l },
});
