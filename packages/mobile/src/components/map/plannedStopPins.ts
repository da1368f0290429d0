// A route's planned stops as pins for a map.

import { pointAlong, type PreparedRoute } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import Coffee from 'lucide-react-native/icons/coffee';
import { cueText } from '../../helpers/routes/cues';
import type { Pin } from './MapCanvas';

export function plannedStopPins(t: TFunction, route: PreparedRoute): Pin[] {
  return route.stops.map(stop => ({
    id: `stop-${stop.alongM}`,
    position: pointAlong(route.points, route.distances, stop.alongM),
    fill: 'coffeeFill',
    glyph: Coffee,
    accessibilityLabel: cueText(t, stop),
  }));
}
