// One of the server's lists of rides, page by page.

import type { ReactElement } from 'react';
import { useRides } from '../../../hooks/rides/useRides';
import type { RideSearch } from '../../../services/rides/rides';
import PagedList from '../../lists/PagedList';
import NoRides, { type RideTab } from './NoRides';
import RideRow from './RideRow';

interface RideListProps {
  search: RideSearch;
  /** Whose words to show when there are none. */
  empty: RideTab;
}

export default function RideList({
  search,
  empty,
}: RideListProps): ReactElement {
  return (
    <PagedList
      query={useRides(search)}
      keyOf={ride => ride.id}
      renderItem={ride => <RideRow ride={ride} />}
      empty={<NoRides tab={empty} />}
    />
  );
}
