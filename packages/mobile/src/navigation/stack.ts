// The one stack. Naming it as the root types every `useNavigation`.

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from './types';

export const Stack = createNativeStackNavigator<StackParams>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
