// The rider's own rides as one list: all that are to come, then the past.

import { asSinglePage } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRides, type RidesQuery } from '../../hooks/rides/useRides';
import { useAppSelector } from '../../hooks/useStore';
import { GOING, type RideSearch } from '../../services/rides';
import { selectUnsentTracks } from '../../store/recording';
import { spacing } from '../../theme/tokens';
import SectionHeader from '../basics/SectionHeader';
import PagedList from '../lists/PagedList';
import NoRides from './NoRides';
import RideRow from './RideRow';
import UnsentRideRow from './UnsentRideRow';

interface Entry {
  row: ReactElement;
  section: RideSearch['when'];
  isFirst: boolean;
}

function rowsOf(query: RidesQuery): ReactElement[] {
  return (query.currentData?.pages ?? [])
    .flatMap(page => page.items)
    .map(ride => <RideRow key={ride.id} ride={ride} />);
}

function entriesOf(section: Entry['section'], rows: ReactElement[]): Entry[] {
  return rows.map((row, index) => ({ row, section, isFirst: index === 0 }));
}

export default function MyRides(): ReactElement {
  const { t } = useTranslation();
  const upcoming = useRides(GOING);
  const past = useRides({ scope: 'mine', when: 'past' });
  const unsent = useAppSelector(selectUnsentTracks).map(track => (
    <UnsentRideRow key={`unsent-${track.rideId}`} stored={track} />
  ));
  const growing = upcoming.hasNextPage ? upcoming : past;
  const entries = [
    ...entriesOf('upcoming', rowsOf(upcoming)),
    ...entriesOf('past', growing === past ? [...unsent, ...rowsOf(past)] : []),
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
      keyOf={({ row, section }) => `${section}-${row.key}`}
      renderItem={({ row, section, isFirst }) => (
        <View style={isFirst && styles.first}>
          {isFirst && <SectionHeader title={t(`rides.sections.${section}`)} />}
          {row}
        </View>
      )}
      empty={<NoRides tab="mine" />}
    />
  );
}

const styles = StyleSheet.create({ first: { marginTop: spacing.s } });
