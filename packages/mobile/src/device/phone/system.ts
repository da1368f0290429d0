// Alerts, the screen and the phone's language.

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { timeZoneField } from '@softpedal/shared';
import { Alert, AppState, Vibration } from 'react-native';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import { countHolds } from '../holds';
import type { Dialogs, Display, Locale } from '../system';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, destructive }) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: destructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) }
      );
    }),
};

export const display: Display = {
  watchVisible(onChange) {
    // iOS is "inactive" under a system prompt, with the app still on screen.
    let wasVisible = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      const isVisible = state !== 'background';
      if (isVisible === wasVisible) return;
      wasVisible = isVisible;
      onChange(isVisible);
    });
    onChange(wasVisible);
    return () => subscription.remove();
  },
  keepAwake: countHolds(isOn =>
    isOn ? activateKeepAwake() : deactivateKeepAwake()
  ),
  vibrate: () => Vibration.vibrate(),
};

export const locale: Locale = {
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  timeZone: () => timeZoneField.safeParse(getTimeZone()).data,
  usesMetric: usesMetricSystem,
  uses24HourClock,
};
