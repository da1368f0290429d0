// A map screen for choosing one place: by a tap, a search or the rider's position.

import type { LatLng } from '@softpedal/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { streetCamera } from '../../device/mapCameras';
import { useHomeCamera } from '../../hooks/map/useHomeCamera';
import LocateButton from './LocateButton';
import MapCanvas, { type Line, type Pin } from './MapCanvas';
import MapLayout from './MapLayout';
import PlaceSearch from './PlaceSearch';

/** Only a place that was found by search comes with a label. */
export type PickedPlace = LatLng & { label?: string };

interface PlacePickerProps {
  /** Without it, the map opens on the rider. */
  opensOn?: LatLng | null;
  /** Places near here come first in a search. */
  near: LatLng | null;
  pin: Pin | null;
  lines?: Line[];
  footer: ReactNode;
  onPick(place: PickedPlace): void;
  children: ReactNode;
}

/** Room for a field or three lines of text, the offline notice and a button. */
const SHEET_HEIGHT = 256;

export default function PlacePicker({
  opensOn,
  near,
  pin,
  lines,
  footer,
  onPick,
  children,
}: PlacePickerProps): ReactElement {
  const { height } = useWindowDimensions();
  const homeCamera = useHomeCamera();
  const [camera, setCamera] = useState(opensOn && streetCamera(opensOn));

  function goTo(place: PickedPlace): void {
    onPick(place);
    setCamera(streetCamera(place));
  }

  return (
    <MapLayout
      sheetShare={SHEET_HEIGHT / height}
      map={
        <MapCanvas
          camera={camera ?? homeCamera}
          lines={lines}
          pins={pin ? [pin] : []}
          onPress={point => {
            Keyboard.dismiss();
            onPick(point);
          }}
        />
      }
      header={<PlaceSearch near={near} onPick={goTo} />}
      buttons={<LocateButton onFound={goTo} />}
      footer={footer}
    >
      {children}
    </MapLayout>
  );
}
