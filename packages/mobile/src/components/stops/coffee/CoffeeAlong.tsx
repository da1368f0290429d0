// The Coffee tab along a route: each stop as the riders will find it on arrival.

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Poi } from '@softpedal/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { filterStops, type StopFilter } from '../../../helpers/routes/stops';
import { useHomeCamera } from '../../../hooks/map/useHomeCamera';
import { useLine } from '../../../hooks/routes/useLine';
import { useCurrentStops } from '../../../hooks/stops/useCurrentStops';
import type { Outing, OutingChoice } from '../../../hooks/stops/useOuting';
import { useGetRouteQuery } from '../../../services/routes/routes';
import MapLayout from '../../map/MapLayout';
import RouteMap from '../../routes/RouteMap';
import { stopPins } from '../stopPins';
import CoffeePrompt from './CoffeePrompt';
import OutingChooser from './OutingChooser';
import StopList from './StopList';

export interface CoffeeViewProps {
  modeSwitch: ReactElement;
  filterChips: ReactElement;
  filter: StopFilter;
}

interface CoffeeAlongProps extends CoffeeViewProps {
  outing: Outing;
  onChoose(choice: OutingChoice): void;
}

export default function CoffeeAlong({
  modeSwitch,
  filterChips,
  filter,
  outing,
  onChoose,
}: CoffeeAlongProps): ReactElement {
  const { routeId, rideId, isLoading } = outing;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useHomeCamera();
  const route = useGetRouteQuery(routeId ?? skipToken).currentData;
  const line = useLine(route?.polyline);
  const onRoute = useMemo(() => ({ fit: line }), [line]);
  const search = rideId ? { rideId } : { routeId };
  const query = useCurrentStops(routeId ? search : null);
  const stops = filterStops(query.currentData ?? [], filter);

  function open({ id }: Poi): void {
    navigation.navigate('Stop', { poiId: id, routeId, rideId });
  }

  const prompt = !routeId && !isLoading && (
    <CoffeePrompt
      message={t('stops.empty.noRoute')}
      action={{
        label: t('loops.title'),
        onPress: () => navigation.navigate('FindLoop'),
      }}
    />
  );

  return (
    <MapLayout
      scrolls={false}
      sheetShare={0.46}
      header={modeSwitch}
      map={
        <RouteMap
          camera={route ? onRoute : home}
          line={line}
          stretches={route?.stretches}
          notes={route?.notes}
          pins={stopPins(t, stops, open)}
        />
      }
    >
      <StopList
        query={query}
        stops={stops}
        emptyTitle={t('stops.empty.along')}
        prompt={prompt}
        onOpen={open}
        header={
          <>
            <OutingChooser
              outing={outing}
              routeName={route?.name}
              onChoose={onChoose}
            />
            {Boolean(routeId) && filterChips}
          </>
        }
      />
    </MapLayout>
  );
}
