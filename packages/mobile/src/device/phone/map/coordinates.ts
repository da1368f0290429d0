// Between our points and the map library's.

import type { LatLng } from '@softpedal/shared';
import type { LatLng as Coordinate } from 'react-native-maps';

export const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({
  latitude: lat,
  longitude: lng,
});

export const fromCoordinate = ({
  latitude,
  longitude,
}: Coordinate): LatLng => ({ lat: latitude, lng: longitude });
