// The pin that marks a place shared in chat.

import type { LatLng } from '@softpedal/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Pin } from '../../map/MapCanvas';

export function placePin(position: LatLng, label: string): Pin {
  return {
    id: 'place',
    position,
    fill: 'dangerFill',
    glyph: MapPin,
    accessibilityLabel: label,
  };
}
