// The Coffee tab near the rider: the closest stops, and whether they are open now.

import { useNavigation } from '@react-navigation/native';
import type { LatLng, Poi, StopListQuery } from '@softpedal/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StopFilter } from '../../../helpers/routes/stops';
import { useHomeCamera } from '../../../hooks/map/useHomeCamera';
import { useMyPosition } from '../../../hooks/map/useMyPosition';
import { useCurrentStops } from '../../../hooks/stops/useCurrentStops';
import MapCanvas from '../../map/MapCanvas';
import MapLayout from '../../map/MapLayout';
import { stopPins } from '../stopPins';
import type { CoffeeViewProps } from './CoffeeAlong';
import CoffeePrompt from './CoffeePrompt';
import StopList from './StopList';

const STOPS_IN_VIEW = 8;
const STOPS_PINNED = 20;

/** The server gives only the nearest, so it has to do the filtering. */
function searchFor(
  filter: StopFilter,
  position: LatLng | null
): StopListQuery | null {
  if (filter === 'saved') return { ...position, saved: true };
  if (!position || filter === 'all') return position;
  return { ...position, category: filter };
}

export default function CoffeeNearby({
  modeSwitch,
  filterChips,
  filter,
}: CoffeeViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useHomeCamera();
  const { position, isLocating, locate } = useMyPosition();
  const search = searchFor(filter, position);
  const query = useCurrentStops(search);
  const stops = query.currentData;

  const onNearest = useMemo(() => {
    if (!stops?.length) return null;
    return {
      fit: position ? [position, ...stops.slice(0, STOPS_IN_VIEW)] : stops,
    };
  }, [position, stops]);

  function open({ id }: Poi): void {
    navigation.navigate('Stop', { poiId: id });
  }

  const pins = stopPins(t, stops?.slice(0, STOPS_PINNED) ?? [], open);
  if (position) {
    const accessibilityLabel = t('common.myLocation');
    pins.push({
      id: 'me',
      position,
      fill: 'accentFill',
      size: 20,
      accessibilityLabel,
    });
  }

  const prompt = !search && !isLocating && (
    <CoffeePrompt
      message={t('stops.empty.noPosition')}
      action={{ label: t('stops.locate'), onPress: locate }}
    />
  );

  return (
    <MapLayout
      scrolls={false}
      sheetShare={0.46}
      header={modeSwitch}
      map={<MapCanvas camera={onNearest ?? home} pins={pins} />}
    >
      <StopList
        query={query}
        stops={stops ?? []}
        header={filterChips}
        emptyTitle={t(`stops.empty.${filter === 'saved' ? 'saved' : 'near'}`)}
        prompt={prompt}
        onOpen={open}
      />
    </MapLayout>
  );
}
