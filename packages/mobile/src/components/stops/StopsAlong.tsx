// The stops beside a route that has no date yet, in riding order: a few
// that are spread along it, and all of them on request.

import type { Poi } from '@softpedal/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacedStops } from '../../helpers/routes/spacedStops';
import { filterStops, type StopFilter } from '../../helpers/routes/stops';
import type { Query } from '../../services/query';
import Button from '../controls/Button';
import GrowingList from '../lists/GrowingList';
import Loaded from '../states/Loaded';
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
  const [showsAll, setShowsAll] = useState(false);

  const rowOf = (stop: Poi): ReactElement => (
    <StopRow
      key={stop.id}
      stop={stop}
      showsHours={false}
      control={controlFor?.(stop)}
      onPress={() => onOpen(stop)}
    />
  );

  function list(stops: Poi[]): ReactElement {
    if (stops.length === 0) return <Notice message={t('stops.empty.along')} />;
    if (showsAll) return <GrowingList items={stops}>{rowOf}</GrowingList>;
    const few = spacedStops(stops);
    return (
      <View>
        {few.map(rowOf)}
        {few.length < stops.length && (
          <Button
            look="text"
            label={t('stops.count', { count: stops.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <StopChips value={filter} onChange={onFilter} />
      <Loaded query={query}>{stops => list(filterStops(stops, filter))}</Loaded>
    </>
  );
}
