// Reads QR codes with ML Kit.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  CodeScanner,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { ReaderProps } from './QrScanner';

// One array for good: a new one would rebuild the camera's output.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export default function AndroidReader({
  onScan,
  onError,
}: ReaderProps): ReactElement {
  return (
    <CodeScanner
      isActive
      barcodeFormats={FORMATS}
      onBarcodeScanned={([code]) => code?.rawValue && onScan(code.rawValue)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
