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
import type { MapViewProps } from '../../../src/device/map';
import { BaseMap, LAND } from './baseMap';
import { moveTo, paddingShift, placeOnTurnedMap, turnedTo } from './mapCamera';
import { Circle, Line, Marker, useLayer } from './mapLayers';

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
  const heading = camera && 'center' in camera ? camera.heading : undefined;
  const isTurned = heading !== undefined;
  const container = useRef<HTMLDivElement>(null);
  const isMovedByHand = useRef(false);
  const [map, setMap] = useState<L.Map | null>(null);
  const [width, setWidth] = useState(0);

  const press = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    props.onPress?.({ ...latlng })
  );
  const longPress = useEffectEvent((event: L.LeafletMouseEvent) => {
    const { target, originalEvent, latlng } = event;
    const spot = isTurned
      ? placeOnTurnedMap(target, originalEvent, heading, padding)
      : latlng;
    props.onLongPress?.({ ...spot });
  });
  const zoom = useEffectEvent((zoomed: L.Map) =>
    props.onZoom?.(zoomed.getZoom())
  );
  const pan = useEffectEvent((panned: L.Map) => {
    const centre = panned.getSize().divideBy(2).add(paddingShift(padding));
    props.onPan?.({ ...panned.containerPointToLatLng(centre) });
  });
  // A turned map would slide the wrong way, so a drag frees it at once.
  const grab = useEffectEvent((held: L.Map) => isTurned && pan(held));
  const follow = useEffectEvent(() => {
    if (!map || !camera || width === 0) return;
    moveTo(map, camera, padding);
    isMovedByHand.current = false;
  });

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
    created.on('zoomend', () => zoom(created));
    created.on('dragstart', () => grab(created));
    created.on('dragstart zoomstart', () => (isMovedByHand.current = true));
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

  useEffect(() => follow(), [camera, map, width]);
  // A banner or a taller sheet would cover what was fitted before it came.
  useEffect(() => {
    if (!isMovedByHand.current) follow();
  }, [padding.bottom, padding.top]);
  useLayer(
    map,
    useMemo(() => new BaseMap(scheme), [scheme])
  );

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        pointerEvents: 'none',
      }}
    >
      <div
        ref={container}
        aria-label={accessibilityLabel}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: LAND[scheme],
          pointerEvents: interactive ? 'auto' : 'none',
          ...(isTurned && turnedTo(heading, padding)),
        }}
      >
        {map &&
          circles.map(circle => (
            <Circle key={circle.id} map={map} {...circle} />
          ))}
        {map && lines.map(line => <Line key={line.id} map={map} {...line} />)}
        {map &&
          markers.map((marker, order) => (
            <Marker
              key={marker.id}
              map={map}
              order={order}
              mapHeading={heading ?? 0}
              {...marker}
            />
          ))}
      </div>
    </div>
  );
}
