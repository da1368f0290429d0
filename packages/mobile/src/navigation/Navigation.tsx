// Chooses the screens for the state the rider is in: signed out, new or at home.

import { PortalHost } from '@gorhom/portal';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { SHEET_HOST } from '../components/layout/Sheet';
import Toast from '../components/states/Toast';
import { useAppearance } from '../context/AppearanceContext';
import { useRuntime } from '../context/RuntimeContext';
import { useAppSelector } from '../hooks/useStore';
import CodeScreen from '../screens/signIn/CodeScreen';
import EmailScreen from '../screens/signIn/EmailScreen';
import ProfileSetupScreen from '../screens/signIn/ProfileSetupScreen';
import { selectIsSignedIn, selectUser } from '../store/account';
import { accountScreens } from './areas/account';
import { chatScreens } from './areas/chat';
import { dashboardScreens } from './areas/dashboard';
import { groupScreens } from './areas/groups';
import { recordingScreens } from './areas/recording';
import { rideScreens } from './areas/rides';
import { routeScreens } from './areas/routes';
import { safetyScreens, screensWithNoAccount } from './areas/safety';
import ImportProvider from './ImportProvider';
import { invitationIn } from './links';
import { Stack } from './stack';
import Tabs from './Tabs';
import type { StackParams } from './types';
import { useLinks } from './useLinks';

export default function Navigation(): ReactElement | null {
  const { ready } = useRuntime();
  const { colors, dark } = useAppearance();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasProfile = useAppSelector(state =>
    Boolean(selectUser(state)?.displayName)
  );
  const hasAccount = isSignedIn && hasProfile;
  const container = useNavigationContainerRef<StackParams>();
  const [isRestored, setIsRestored] = useState(false);
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    void ready.then(() => setIsRestored(true));
  }, [ready]);
  const waiting = useLinks(isMounted ? container : null, hasAccount);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.accent,
        background: colors.ground,
        card: colors.ground,
        text: colors.text,
        border: colors.hairline,
        notification: colors.dangerFill,
      },
    }),
    [colors, dark]
  );

  if (!isRestored) return null;
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsMounted(true)}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ImportProvider isReady={isMounted && hasAccount}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            orientation: 'portrait_up',
            // Otherwise iOS takes a drag along a slider or a chart for a swipe back.
            fullScreenGestureEnabled: false,
          }}
        >
          {!isSignedIn && (
            <>
              <Stack.Screen name="Email" component={EmailScreen} />
              <Stack.Screen name="Code">
                {props => (
                  <CodeScreen {...props} invitation={invitationIn(waiting)} />
                )}
              </Stack.Screen>
            </>
          )}
          {isSignedIn && !hasProfile && (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          )}
          {hasAccount && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              {accountScreens}
              {chatScreens}
              {groupScreens}
              {dashboardScreens}
              {recordingScreens}
              {rideScreens}
              {routeScreens}
              {safetyScreens}
            </>
          )}
          {screensWithNoAccount}
        </Stack.Navigator>
      </ImportProvider>
      <PortalHost name={SHEET_HOST} />
      <Toast />
    </NavigationContainer>
  );
}
