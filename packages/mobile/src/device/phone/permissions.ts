// Run-time permissions that both platforms have under different names.

import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { isAndroid } from './platform';

const NAMES = {
  camera: { ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA },
  microphone: {
    ios: PERMISSIONS.IOS.MICROPHONE,
    android: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
};

export async function mayUse(hardware: keyof typeof NAMES): Promise<boolean> {
  const { android, ios } = NAMES[hardware];
  return (await request(isAndroid() ? android : ios)) === RESULTS.GRANTED;
}
