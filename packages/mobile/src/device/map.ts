// What the app can ask a map view to draw. The view fills its parent.

import type { LatLng } from '@softpedal/shared';
import type { ReactNode } from 'react';

/** The map moves whenever it gets a new camera object, so memoise it. */
export type MapCamera =
  | { fit: LatLng[] }
  /** `heading` is the direction that is up, in degrees from north. */
  | { center: LatLng; zoom: number; heading?: number };

export interface MapMarker {
  id: string;
  position: LatLng;
  /** A square view of `size` points, centred on the position. */
  view: ReactNode;
  size: number;
  /** Changes when `view` looks different, since phones draw it as a bitmap. */
  viewKey: string;
  /** Turns the view's top to this direction, however the map is turned. */
  heading?: number;
  accessibilityLabel: string;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(position: LatLng): void;
}

export interface MapLine {
  id: string;
  points: LatLng[];
  color: string;
  width: number;
}

export interface MapCircle {
  id: string;
  center: LatLng;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  /** Null leaves the map where it is. */
  camera: MapCamera | null;
  /** Later markers, and later lines, are drawn on top. */
  markers: MapMarker[];
  lines: MapLine[];
  circles: MapCircle[];
  /** The edges covered by sheets and banners, which the camera keeps clear of. */
  padding: MapPadding;
  dark: boolean;
  /** False for a small picture of a place, which ignores touches. */
  interactive: boolean;
  accessibilityLabel: string;
  onPress?(position: LatLng): void;
  onLongPress?(position: LatLng): void;
  /** The rider moved the map by hand, and it has settled. */
  onPan?(center: LatLng): void;
  /** The map has settled at this zoom, whoever moved it. */
  onZoom?(zoom: number): void;
}
