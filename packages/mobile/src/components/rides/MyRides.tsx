// The rider's own rides as one list: all that are to come, then the past.

import { asSinglePage, type RideSummary } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRides, type RidesQuery } from '../../hooks/rides/useRides';
import { GOING, type RideSearch } from '../../services/rides';
import { spacing } from '../../theme/tokens';
import SectionHeader from '../basics/SectionHeader';
import PagedList from '../lists/PagedList';
import NoRides from './NoRides';
import RideRow from './RideRow';

interface Entry {
  ride: RideSummary;
  section: RideSearch['when'];
  isFirst: boolean;
}

function entriesOf(query: RidesQuery, section: Entry['section']): Entry[] {
  return (query.currentData?.pages ?? [])
    .flatMap(page => page.items)
    .map((ride, index) => ({ ride, section, isFirst: index === 0 }));
}

export default function MyRides(): ReactElement {
  const { t } = useTranslation();
  const upcoming = useRides(GOING);
  const past = useRides({ scope: 'mine', when: 'past' });
  const growing = upcoming.hasNextPage ? upcoming : past;
  const entries = [
    ...entriesOf(upcoming, 'upcoming'),
    ...(growing === past ? entriesOf(past, 'past') : []),
  ];
  const isKnown =
    entries.length > 0 || (upcoming.currentData && past.currentData);

  return (
    <PagedList
      query={{
        ...growing,
        currentData: isKnown ? { pages: [asSinglePage(entries)] } : undefined,
        error: upcoming.error ?? past.error,
        isFetching: upcoming.isFetching || past.isFetching,
        refetch: () => Promise.all([upcoming.refetch(), past.refetch()]),
      }}
      keyOf={({ ride, section }) => `${section}-${ride.id}`}
      renderItem={({ ride, section, isFirst }) => (
        <View style={isFirst && styles.first}>
          {isFirst && <SectionHeader title={t(`rides.sections.${section}`)} />}
          <RideRow ride={ride} />
        </View>
      )}
      empty={<NoRides tab="mine" />}
    />
  );
}

const styles = StyleSheet.create({ first: { marginTop: spacing.s } });
