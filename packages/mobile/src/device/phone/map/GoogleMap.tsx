// The map view, on Google Maps.

import { metresBetween } from '@softpedal/shared';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';
import { mapStyles } from '../../../theme/mapStyles';
import type { MapCamera, MapViewProps } from '../../map';
import { fromCoordinate, toCoordinate } from './coordinates';
import GoogleLine from './GoogleLine';
import GoogleMarker from './GoogleMarker';

const FIT_MARGIN = { top: 28, right: 28, bottom: 28, left: 28 };
// Fitting points closer together than this would zoom in to the pavement.
const SMALLEST_FIT_M = 200;
const STREET_ZOOM = 16;

function moveTo(map: MapView, camera: MapCamera): void {
  if ('center' in camera) {
    map.setCamera({ center: toCoordinate(camera.center), zoom: camera.zoom });
    return;
  }
  const [first] = camera.fit;
  if (!first) return;
  if (camera.fit.every(point => metresBetween(first, point) < SMALLEST_FIT_M)) {
    moveTo(map, { center: first, zoom: STREET_ZOOM });
  } else {
    map.fitToCoordinates(camera.fit.map(toCoordinate), {
      edgePadding: FIT_MARGIN,
      animated: false,
    });
  }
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
}: MapViewProps): ReactElement {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    // Android throws when asked to fit points into a map with no size yet.
    if (map.current && camera && isReady && width > 0)
      moveTo(map.current, camera);
  }, [camera, isReady, width]);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, !interactive && styles.picture]}
    >
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={accessibilityLabel}
        customMapStyle={dark ? mapStyles.dark : mapStyles.light}
        mapPadding={padding}
        liteMode={!interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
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
        onRegionChangeComplete={(region, { isGesture }) =>
          isGesture && onPan?.(fromCoordinate(region))
        }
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
        {lines.map(line => (
          <GoogleLine key={line.id} {...line} />
        ))}
        {markers.map((marker, order) => (
          <GoogleMarker key={marker.id} order={order} {...marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
