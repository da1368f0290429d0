// The stops beside a route that has no date yet, in riding order.

import type { Poi } from '@softpedal/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filterStops, type StopFilter } from '../../helpers/stops';
import GrowingList from '../routes/GrowingList';
import Loaded, { type Query } from '../states/Loaded';
import Notice from '../states/Notice';
import StopChips from './StopChips';
import StopRow from './StopRow';

interface StopsAlongProps {
  query: Query<Poi[]>;
  filter: StopFilter;
  onFilter(filter: StopFilter): void;
  onOpen(stop: Poi): void;
  controlFor?(stop: Poi): ReactNode;
}

export default function StopsAlong({
  query,
  filter,
  onFilter,
  onOpen,
  controlFor,
}: StopsAlongProps): ReactElement {
  const { t } = useTranslation();

  function list(stops: Poi[]): ReactElement {
    if (stops.length === 0) return <Notice message={t('stops.empty.along')} />;
    return (
      <GrowingList items={stops}>
        {stop => (
          <StopRow
            key={stop.id}
            stop={stop}
            showsHours={false}
            control={controlFor?.(stop)}
            onPress={() => onOpen(stop)}
          />
        )}
      </GrowingList>
    );
  }

  return (
    <>
      <StopChips value={filter} onChange={onFilter} />
      <Loaded query={query}>{stops => list(filterStops(stops, filter))}</Loaded>
    </>
  );
}
