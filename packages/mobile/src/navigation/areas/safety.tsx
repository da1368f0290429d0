// Profiles, security zones, emergency contacts and an SOS link's view.

import ContactEditorScreen from '../../screens/safety/ContactEditorScreen';
import ContactsScreen from '../../screens/safety/ContactsScreen';
import FindRidersScreen from '../../screens/safety/FindRidersScreen';
import ProfileScreen from '../../screens/safety/ProfileScreen';
import RiderScreen from '../../screens/safety/RiderScreen';
import SosViewScreen from '../../screens/safety/SosViewScreen';
import ZonesScreen from '../../screens/safety/ZonesScreen';
import { Stack } from '../stack';

export type SafetyParams = {
  Profile: undefined;
  Rider: { userId: string };
  FindRiders: undefined;
  /** `addHere` begins a zone at the rider's position, and goes back once it is saved. */
  Zones: { addHere: true } | undefined;
  Contacts: undefined;
  /** Without `contactId` it adds one. */
  ContactEditor: { contactId?: string };
  SosView: { token: string };
};

export const safetyScreens = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Rider" component={RiderScreen} />
    <Stack.Screen name="FindRiders" component={FindRidersScreen} />
    <Stack.Screen name="Zones" component={ZonesScreen} />
    <Stack.Screen name="Contacts" component={ContactsScreen} />
    <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
  </>
);

export const screensWithNoAccount = (
  <Stack.Screen name="SosView" component={SosViewScreen} />
);
