// Links into the app, and out to the dialler, messages, maps and Settings.

import { dialledNumber } from '@softpedal/shared';
import { Linking } from 'react-native';
import type { Links } from '../../system';
import type { Mailbox } from '../mailbox';
import { isAndroid } from '../platform';

export const createLinks = (incoming: Mailbox<string>): Links => ({
  onLink: incoming.listen,
  openWebPage: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  openMaps({ lat, lng }, label) {
    // Brackets end the label in Android's form.
    const name = encodeURIComponent(label.replace(/[()]/g, ''));
    const place = `${lat},${lng}`;
    return Linking.openURL(
      isAndroid()
        ? `geo:${place}?q=${place}(${name})`
        : `maps://?ll=${place}&q=${name || place}`
    );
  },
  call: phone => Linking.openURL(`tel:${dialledNumber(phone)}`),
  composeText(phones, text) {
    const numbers = phones.map(dialledNumber).join(',');
    const body = encodeURIComponent(text);
    return Linking.openURL(
      isAndroid()
        ? `sms:${numbers}?body=${body}`
        : `sms:/open?addresses=${numbers}&body=${body}`
    );
  },
});
