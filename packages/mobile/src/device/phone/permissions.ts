// Run-time permissions that both platforms have under different names.

import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const NAMES = {
  camera: { ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA },
  microphone: {
    ios: PERMISSIONS.IOS.MICROPHONE,
    android: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
};

export const isAndroid = (): boolean => Platform.OS === 'android';

export async function mayUse(hardware: keyof typeof NAMES): Promise<boolean> {
  const { android, ios } = NAMES[hardware];
  return (await request(isAndroid() ? android : ios)) === RESULTS.GRANTED;
}
