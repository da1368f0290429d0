// Settings and the screens behind it, and the Paywall.

import PaywallScreen from '../../screens/account/PaywallScreen';
import StorageScreen from '../../screens/account/StorageScreen';
import SubscriptionScreen from '../../screens/account/SubscriptionScreen';
import { Stack } from '../stack';

export type AccountParams = {
  Settings: undefined;
  /** `allowance` is the limit that was met, if that is why it opened. */
  Paywall: { allowance: string } | undefined;
  Sensors: undefined;
  EditProfile: undefined;
  Subscription: undefined;
  Storage: undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
  </>
);
