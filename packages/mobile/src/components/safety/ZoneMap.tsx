// Every zone on a map, with the one being made. The view follows the rider's
// attention: the new zone, else the chosen one, else all of them.

import {
  moveBy,
  type Circle,
  type LatLng,
  type NewZone,
} from '@softpedal/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Shield from 'lucide-react-native/icons/shield';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapCamera } from '../../device/map';
import type { ZoneDraft } from '../../hooks/safety/useZoneDraft';
import { useHomeCamera } from '../../hooks/map/useHomeCamera';
import MapCanvas, { type Pin } from '../map/MapCanvas';

function around(circles: Circle[]): MapCamera | null {
  const fit = circles.flatMap(circle =>
    [-circle.radiusM, circle.radiusM].map(metres =>
      moveBy(circle, { eastM: metres, northM: metres })
    )
  );
  return fit.length > 0 ? { fit } : null;
}

interface ZoneMapProps {
  zones: NewZone[];
  chosen?: NewZone;
  draft: ZoneDraft | null;
  onChoose(zone: NewZone): void;
  onPlace(place: LatLng): void;
}

export default function ZoneMap({
  zones,
  chosen,
  draft,
  onChoose,
  onPlace,
}: ZoneMapProps): ReactElement {
  const { t } = useTranslation();
  const home = useHomeCamera();
  const focus = draft?.circle ?? chosen;
  const camera = useMemo(() => around(focus ? [focus] : zones), [focus, zones]);

  const pins = zones.map((zone): Pin => ({
    id: zone.id,
    position: { lat: zone.lat, lng: zone.lng },
    fill: 'accentFill',
    glyph: Shield,
    accessibilityLabel: zone.name,
    onPress: () => onChoose(zone),
  }));
  if (draft)
    pins.push({
      id: 'place',
      position: draft.place,
      fill: 'inkFill',
      glyph: EyeOff,
      accessibilityLabel: t('safety.zones.chosenPlace'),
      onDragEnd: onPlace,
    });

  return (
    <MapCanvas
      camera={camera ?? home}
      circles={draft ? [...zones, { ...draft.circle, id: 'draft' }] : zones}
      pins={pins}
      onLongPress={onPlace}
    />
  );
}
