// Settings and the screens behind it, and the Paywall.

import type { Allowance } from '../../helpers/plans';
import AboutScreen from '../../screens/account/AboutScreen';
import AlertsScreen from '../../screens/account/AlertsScreen';
import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import EditProfileScreen from '../../screens/account/EditProfileScreen';
import PasskeysScreen from '../../screens/account/PasskeysScreen';
import PaywallScreen from '../../screens/account/PaywallScreen';
import SettingsMenuScreen from '../../screens/account/SettingsMenuScreen';
import StorageScreen from '../../screens/account/StorageScreen';
import SubscriptionScreen from '../../screens/account/SubscriptionScreen';
import SupportScreen from '../../screens/account/SupportScreen';
import SensorsScreen from '../../screens/sensors/SensorsScreen';
import { Stack } from '../stack';

export type AccountParams = {
  Settings: undefined;
  EditProfile: undefined;
  Sensors: undefined;
  Alerts: undefined;
  Passkeys: undefined;
  Subscription: undefined;
  Storage: undefined;
  /** `allowance` is the limit that was met, if that is why it opened. */
  Paywall: { allowance?: Allowance } | undefined;
  Support: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsMenuScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Sensors" component={SensorsScreen} />
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
