// Which of the two platforms this is.

import { Platform } from 'react-native';

export const isAndroid = (): boolean => Platform.OS === 'android';
