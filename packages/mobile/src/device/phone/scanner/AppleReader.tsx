// Reads QR codes with what iOS has built in.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { ReaderProps } from './QrScanner';

// One array for good: a new one would rebuild the camera's output.
const TYPES: ScannedObjectType[] = ['qr'];

export default function AppleReader({
  camera,
  onScan,
  onError,
}: ReaderProps): ReactElement {
  const output = useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onScan(text);
    },
  });
  return (
    <Camera
      isActive
      device={camera}
      outputs={[output]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
