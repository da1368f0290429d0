// The native views as plain ones, whose props a test can read and fire.

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/device/map';
import type { QrScannerProps } from '../../src/device/media';
import type { DateTimeInputProps } from '../../src/device/system';

export function MapView({ markers, ...props }: MapViewProps): ReactElement {
  return (
    <View {...props}>
      {markers.map(({ id, view, ...marker }) => (
        <Pressable key={id} {...marker}>
          {view}
        </Pressable>
      ))}
    </View>
  );
}

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  return <View {...props} />;
}

export function QrScanner(props: QrScannerProps): ReactElement {
  return <View testID="scanner" {...props} />;
}
