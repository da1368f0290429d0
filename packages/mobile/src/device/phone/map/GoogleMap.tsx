// The map view, on Google Maps.

import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';
import { mapStyles } from '../../../theme/mapStyles';
import type { MapViewProps } from '../../map';
import { fromCoordinate, toCoordinate } from './coordinates';
import GoogleLine from './GoogleLine';
import GoogleMarker from './GoogleMarker';
import { useCamera } from './useCamera';

/** A turned map's region says nothing of its zoom, so the camera is asked. */
async function reportZoom(
  map: MapView | null,
  onZoom: (zoom: number) => void
): Promise<void> {
  // It rejects when the map has just been taken down, and then nobody cares.
  const camera = await map?.getCamera().catch(() => null);
  if (camera?.zoom) onZoom(camera.zoom);
}

export default function GoogleMap({
  camera,
  markers,
  lines,
  circles,
  padding,
  dark,
  interactive,
  accessibilityLabel,
  onPress,
  onLongPress,
  onPan,
  onZoom,
}: MapViewProps): ReactElement {
  const map = useRef<MapView>(null);
  const steering = useCamera(map, camera, padding);

  return (
    <View
      onLayout={({ nativeEvent }) => steering.onSize(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, !interactive && styles.picture]}
    >
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={accessibilityLabel}
        customMapStyle={dark ? mapStyles.dark : mapStyles.light}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        mapPadding={padding}
        liteMode={!interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={steering.onReady}
        onPress={({ nativeEvent }) =>
          nativeEvent.action !== 'marker-press' &&
          onPress?.(fromCoordinate(nativeEvent.coordinate))
        }
        // A tap on one of Google's own labels is still a tap on the map.
        onPoiClick={({ nativeEvent }) =>
          onPress?.(fromCoordinate(nativeEvent.coordinate))
        }
        onLongPress={({ nativeEvent }) =>
          onLongPress?.(fromCoordinate(nativeEvent.coordinate))
        }
        onRegionChangeStart={(_region, { isGesture }) =>
          isGesture && steering.onGrab()
        }
        onRegionChangeComplete={(region, { isGesture }) => {
          steering.onSettle();
          if (isGesture) onPan?.(fromCoordinate(region));
          if (onZoom) void reportZoom(map.current, onZoom);
        }}
        style={StyleSheet.absoluteFill}
      >
        {circles.map(({ id, center, radiusM, ...colors }) => (
          <Circle
            key={id}
            center={toCoordinate(center)}
            radius={radiusM}
            strokeWidth={2}
            {...colors}
          />
        ))}
        {lines.map((line, order) => (
          <GoogleLine key={line.id} order={order} {...line} />
        ))}
        {markers.map((marker, order) => (
          <GoogleMarker key={marker.id} order={order} {...marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
