// A group's next ride, its later and past ones, and a way to plan one.

import { useNavigation } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isCalledOff } from '../../../helpers/rides/paceGroups';
import { useRides } from '../../../hooks/rides/useRides';
import { itemsOf } from '../../../services/query';
import type { RideSearch } from '../../../services/rides/rides';
import { gutter, spacing } from '../../../theme/tokens';
import SectionHeader from '../../basics/SectionHeader';
import Button from '../../controls/Button';
import Chips from '../../controls/Chips';
import PagedList from '../../lists/PagedList';
import NextRideCard from '../../rides/lists/NextRideCard';
import RideRow from '../../rides/lists/RideRow';
import EmptyState from '../../states/EmptyState';
import type { TabProps } from './TabStrip';

const TIMES = ['upcoming', 'past'] as const;

export default function RidesTab({
  group: { id: groupId },
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [when, setWhen] = useState<RideSearch['when']>('upcoming');
  const query = useRides({ scope: 'group', groupId, when });
  const upcoming = when === 'upcoming' ? itemsOf(query) : [];
  const next = upcoming.find(ride => !isCalledOff(ride));

  function renderRide(ride: RideSummary): ReactElement {
    if (ride.id !== next?.id) return <RideRow dated ride={ride} />;
    return (
      <View style={styles.next}>
        <NextRideCard ride={ride} />
        {ride.id !== upcoming.at(-1)?.id && (
          <SectionHeader title={t('planning.later')} />
        )}
      </View>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        keyOf={ride => ride.id}
        renderItem={renderRide}
        header={
          <View style={styles.header}>
            <Chips<RideSearch['when']>
              options={TIMES.map(value => ({
                value,
                label: t(`groups.rides.${value}.label`),
              }))}
              value={when}
              onChange={setWhen}
            />
          </View>
        }
        empty={
          <EmptyState
            glyph={Bike}
            title={t(`groups.rides.${when}.empty`)}
            message={t('groups.rides.advice')}
          />
        }
      />
      <Button
        look="secondary"
        glyph={Plus}
        label={t('groups.rides.plan')}
        onPress={() => navigation.navigate('RideEditor', { groupId })}
        style={styles.plan}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: spacing.xs },
  next: { gap: spacing.s, marginTop: spacing.s },
  plan: { marginHorizontal: gutter, marginVertical: spacing.s },
});
