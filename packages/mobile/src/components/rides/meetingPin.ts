// A ride's meeting point as a pin for a map.

import type { LatLng } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import type { Pin } from '../map/MapCanvas';

export function meetingPin(t: TFunction, position: LatLng): Pin {
  return {
    id: 'meeting',
    position,
    glyph: Flag,
    fill: 'inkFill',
    accessibilityLabel: t('rides.meeting.title'),
  };
}
