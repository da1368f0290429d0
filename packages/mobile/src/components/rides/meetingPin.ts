// A ride's meeting point as a pin for a map.

import type { LatLng } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import type { Pin } from '../map/MapCanvas';

/** Near enough to see which corner it is. */
export const MEETING_ZOOM = 15;

export function meetingPin(t: TFunction, position: LatLng): Pin {
  return {
    id: 'meeting',
    position,
    glyph: Flag,
    fill: 'inkFill',
    accessibilityLabel: t('rides.meeting.title'),
  };
}
