// One marker. The map keeps redrawing a custom view into a bitmap while it
// tracks changes, so it tracks them only just after the look has changed.

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';
import type { MapMarker } from '../../map';
import { fromCoordinate, toCoordinate } from './coordinates';

const CENTRE = { x: 0.5, y: 0.5 };
const DRAWN_WITHIN_MS = 500;

interface GoogleMarkerProps extends MapMarker {
  order: number;
}

export default function GoogleMarker({
  position,
  view,
  viewKey,
  size,
  heading,
  order,
  accessibilityLabel,
  onPress,
  onDragEnd,
}: GoogleMarkerProps): ReactElement {
  const marker = useRef<NativeMarker>(null);
  const [drawnKey, setDrawnKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => {
      setDrawnKey(viewKey);
      // Android's tracking misses a change that leaves the marker's size alone.
      marker.current?.redraw();
    }, DRAWN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [viewKey]);

  return (
    <Marker
      ref={marker}
      coordinate={toCoordinate(position)}
      anchor={CENTRE}
      flat={heading !== undefined}
      rotation={heading ?? 0}
      zIndex={order}
      tracksViewChanges={drawnKey !== viewKey}
      accessibilityLabel={accessibilityLabel}
      draggable={Boolean(onDragEnd)}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) =>
        onDragEnd?.(fromCoordinate(nativeEvent.coordinate))
      }
    >
      {/* Flattened away, the view would lose its size and be clipped. */}
      <View collapsable={false} style={{ width: size, height: size }}>
        {view}
      </View>
    </Marker>
  );
}
