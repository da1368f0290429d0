// The map view, on Leaflet.

import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {
  MapCamera,
  MapPadding,
  MapViewProps,
} from '../../../src/device/map';
import { BaseMap, LAND } from './baseMap';
import { Circle, Line, Marker, useLayer } from './mapLayers';

const FIT_MARGIN = 28;

/** From the map's centre to the centre of the part that is not covered. */
function paddingShift({ top, right, bottom, left }: MapPadding): L.Point {
  return L.point((left - right) / 2, (top - bottom) / 2);
}

function moveTo(map: L.Map, camera: MapCamera, padding: MapPadding): void {
  if ('center' in camera) {
    const centre = map
      .project(camera.center, camera.zoom)
      .subtract(paddingShift(padding));
    map.setView(map.unproject(centre, camera.zoom), camera.zoom, {
      animate: false,
    });
  } else if (camera.fit.length > 0) {
    map.fitBounds(L.latLngBounds(camera.fit), {
      animate: false,
      maxZoom: 16,
      paddingTopLeft: [padding.left + FIT_MARGIN, padding.top + FIT_MARGIN],
      paddingBottomRight: [
        padding.right + FIT_MARGIN,
        padding.bottom + FIT_MARGIN,
      ],
    });
  }
}

export default function LeafletMap(props: MapViewProps): ReactElement {
  const {
    camera,
    markers,
    lines,
    circles,
    padding,
    interactive,
    accessibilityLabel,
  } = props;
  const scheme = props.dark ? 'dark' : 'light';
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [width, setWidth] = useState(0);

  const press = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    props.onPress?.({ ...latlng })
  );
  const longPress = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    props.onLongPress?.({ ...latlng })
  );
  const pan = useEffectEvent((panned: L.Map) => {
    const centre = panned.getSize().divideBy(2).add(paddingShift(padding));
    props.onPan?.({ ...panned.containerPointToLatLng(centre) });
  });
  const follow = useEffectEvent(
    () => map && camera && moveTo(map, camera, padding)
  );

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    const created = L.map(element, {
      center: [0, 0],
      zoom: 2,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      doubleClickZoom: false,
      fadeAnimation: false,
      trackResize: false,
    });
    created.on('click', event => press(event));
    // A right click with a mouse, a long press with a finger.
    created.on('contextmenu', event => longPress(event));
    created.on('dragend', () => created.once('moveend', () => pan(created)));
    // A screen under another one has no size, and keeps its view.
    const observer = new ResizeObserver(() => {
      if (element.clientWidth === 0) return;
      created.invalidateSize();
      setWidth(element.clientWidth);
    });
    observer.observe(element);
    setMap(created);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => void (width > 0 && follow()), [camera, map, width]);
  useLayer(
    map,
    useMemo(() => new BaseMap(scheme), [scheme])
  );

  return (
    <div
      ref={container}
      aria-label={accessibilityLabel}
      style={{
        position: 'absolute',
        inset: 0,
        zIndex: 0,
        background: LAND[scheme],
        pointerEvents: interactive ? 'auto' : 'none',
      }}
    >
      {map &&
        circles.map(circle => <Circle key={circle.id} map={map} {...circle} />)}
      {map && lines.map(line => <Line key={line.id} map={map} {...line} />)}
      {map &&
        markers.map((marker, order) => (
          <Marker key={marker.id} map={map} order={order} {...marker} />
        ))}
    </div>
  );
}
