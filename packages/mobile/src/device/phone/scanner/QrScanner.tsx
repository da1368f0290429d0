// Asks for the camera, then shows the platform's own QR reader.

import {
  lazy,
  Suspense,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import {
  getDefaultCameraDevice,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../../media';
import { mayUse } from '../permissions';
import { isAndroid } from '../platform';
import AppleReader from './AppleReader';

// Loaded on demand: its library is not linked on iOS, and throws on import there.
const AndroidReader = lazy(() => import('./AndroidReader'));

export interface ReaderProps {
  camera: CameraDevice;
  onScan(text: string): void;
  onError(): void;
}

export default function QrScanner({
  onScan,
  onUnavailable,
}: QrScannerProps): ReactElement | null {
  const [camera, setCamera] = useState<CameraDevice>();

  const findCamera = useEffectEvent(async () => {
    if (!(await mayUse('camera'))) return onUnavailable('refused');
    const found = await getDefaultCameraDevice('back');
    if (found) setCamera(found);
    else onUnavailable('noCamera');
  });
  useEffect(() => {
    void findCamera();
  }, []);

  if (!camera) return null;
  const Reader = isAndroid() ? AndroidReader : AppleReader;
  return (
    <Suspense>
      <Reader
        camera={camera}
        onScan={onScan}
        onError={() => onUnavailable('noCamera')}
      />
    </Suspense>
  );
}
