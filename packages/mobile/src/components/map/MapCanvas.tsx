// The device's map, drawn in the app's theme. It fills its parent.

import type { Circle, LatLng } from '@softpedal/shared';
import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useAppearance } from '../../context/AppearanceContext';
import type { MapMarker, MapPadding, MapViewProps } from '../../device/map';
import type { ColorName } from '../../theme/tokens';
import PinDisc, { PIN_SIZE, type PinDiscProps } from './PinDisc';

export type Pin = PinDiscProps & Omit<MapMarker, 'view' | 'viewKey' | 'size'>;

export interface Line {
  id: string;
  points: LatLng[];
  color?: ColorName;
  width?: number;
}

interface MapCanvasProps extends Pick<
  MapViewProps,
  'camera' | 'onPress' | 'onLongPress' | 'onPan' | 'onZoom'
> {
  pins?: Pin[];
  lines?: Line[];
  circles?: (Circle & { id: string })[];
  interactive?: boolean;
}

/** How much of the map its screen covers with a sheet and buttons. */
export const MapPaddingContext = createContext<MapPadding>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});

function toMarker({
  fill,
  glyph,
  text,
  size = PIN_SIZE,
  ...marker
}: Pin): MapMarker {
  return {
    ...marker,
    size,
    view: <PinDisc fill={fill} glyph={glyph} text={text} size={size} />,
    viewKey: [fill, glyph?.displayName, text, size].join(),
  };
}

export default function MapCanvas({
  pins = [],
  lines = [],
  circles = [],
  interactive = true,
  ...props
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { colors, dark } = useAppearance();
  return (
    <MapView
      {...props}
      dark={dark}
      interactive={interactive}
      accessibilityLabel={t('common.map')}
      padding={useContext(MapPaddingContext)}
      markers={pins.map(toMarker)}
      lines={lines.map(({ color = 'accent', width = 5, ...line }) => ({
        ...line,
        width,
        color: colors[color],
      }))}
      circles={circles.map(({ id, lat, lng, radiusM }) => ({
        id,
        center: { lat, lng },
        radiusM,
        strokeColor: colors.accent,
        fillColor: colors.zoneArea,
      }))}
    />
  );
}
