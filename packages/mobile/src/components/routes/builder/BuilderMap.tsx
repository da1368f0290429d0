// The builder's map: a tap adds a waypoint, a long press inserts one, and a
// waypoint can be dragged, or pressed to remove it.

import type { LatLng, Poi, Waypoint } from '@softpedal/shared';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { MapCamera } from '../../../device/map';
import { STOP_LOOKS, stopName } from '../../../helpers/routes/stops';
import {
  addWaypoint,
  closeLoop,
  insertWaypoint,
  isLoop,
  moveWaypoint,
  openLoop,
  removeWaypoint,
} from '../../../helpers/routes/waypoints';
import type { DraftPlan } from '../../../hooks/routes/useDraftPlan';
import {
  useEditWaypoints,
  type WaypointEdit,
} from '../../../hooks/routes/useEditWaypoints';
import { useAppSelector } from '../../../hooks/useStore';
import { selectDraft } from '../../../store/routeDraft';
import { target } from '../../../theme/tokens';
import MenuSheet from '../../layout/MenuSheet';
import { MapPaddingContext, type Pin } from '../../map/MapCanvas';
import { stopPins } from '../../stops/stopPins';
import RouteMap from '../RouteMap';

interface BuilderMapProps {
  draftPlan: DraftPlan;
  camera: MapCamera | null;
  /** Every stop along the line, and those that the list shows. */
  stops: Poi[];
  listedStops: Poi[];
  onOpenStop(stop: Poi): void;
  /** The rider is working on the map, so it must hold still. */
  onTouched(): void;
}

type PinLook = Omit<Pin, 'id' | 'position'>;

const STOP_PIN_SIZE = 38;
/** So many pins of the usual size would hide the line. */
const CROWD = { from: 8, pinSize: 24 };

export default function BuilderMap({
  draftPlan: { plan, line, isCurrent, badIndex },
  camera,
  stops,
  listedStops,
  onOpenStop,
  onTouched,
}: BuilderMapProps): ReactElement {
  const { t } = useTranslation();
  const editWaypoints = useEditWaypoints();
  const { waypoints } = useAppSelector(selectDraft);
  const [pressed, setPressed] = useState<{ index: number; name: string }>();
  const padding = useContext(MapPaddingContext);
  const clearOfTools = { ...padding, right: padding.right + target.thumb };

  function edit(change: WaypointEdit): void {
    onTouched();
    void editWaypoints(change);
  }

  function tap(point: LatLng): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else edit(before => addWaypoint(before, line, point));
  }

  function lookOf({ poiId }: Waypoint, index: number): PinLook {
    const number = index + 1;
    if (index === badIndex) {
      const accessibilityLabel = t('routes.builder.badWaypoint', { number });
      return { fill: 'dangerFill', glyph: TriangleAlert, accessibilityLabel };
    }
    const stop = stops.find(({ id }) => id === poiId);
    if (stop) {
      const accessibilityLabel = stopName(t, stop);
      return {
        ...STOP_LOOKS[stop.category],
        size: STOP_PIN_SIZE,
        accessibilityLabel,
      };
    }
    const accessibilityLabel = t('routes.builder.waypoint', { number });
    // The list of stops has yet to say which sort this is.
    if (poiId)
      return { ...STOP_LOOKS.cafe, size: STOP_PIN_SIZE, accessibilityLabel };
    const size = waypoints.length > CROWD.from ? CROWD.pinSize : undefined;
    return { fill: 'inkFill', size, text: String(number), accessibilityLabel };
  }

  const waypointPins = openLoop(waypoints).map((position, index): Pin => {
    const look = lookOf(position, index);
    return {
      ...look,
      position,
      id: `waypoint-${index}`,
      onPress: () => setPressed({ index, name: look.accessibilityLabel }),
      onDragEnd: to => edit(before => moveWaypoint(before, index, to)),
    };
  });
  const passedBy = listedStops.filter(stop =>
    waypoints.every(({ poiId }) => poiId !== stop.id)
  );
  const canCloseLoop = waypoints.length > 1 && !isLoop(waypoints);

  return (
    <MapPaddingContext value={clearOfTools}>
      <RouteMap
        camera={camera}
        line={line}
        stretches={plan?.stretches}
        notes={plan?.notes}
        isOutdated={!isCurrent}
        marksEnds={waypoints.length === 0}
        pins={[...stopPins(t, passedBy, onOpenStop), ...waypointPins]}
        onPan={onTouched}
        onPress={tap}
        onLongPress={point =>
          edit(before => insertWaypoint(before, line, point))
        }
      />
      {pressed && (
        <MenuSheet
          title={pressed.name}
          onClose={() => setPressed(undefined)}
          items={[
            pressed.index === 0 &&
              canCloseLoop && {
                label: t('routes.builder.closeLoop'),
                glyph: Repeat,
                onPress: () => edit(closeLoop),
              },
            {
              label: t('routes.builder.removeWaypoint'),
              glyph: Trash,
              destructive: true,
              onPress: () =>
                edit(before => removeWaypoint(before, pressed.index)),
            },
          ]}
        />
      )}
    </MapPaddingContext>
  );
}
