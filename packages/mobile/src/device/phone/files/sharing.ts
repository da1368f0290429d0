// The share sheet and the clipboard.

import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { Sharing } from '../../system';
import { pathOf, removePath, SHARED_COPIES } from './files';

export const sharing: Sharing = {
  copy: text => Clipboard.setString(text),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile(name, mimeType) {
    const fileName = name.slice(name.lastIndexOf('/') + 1);
    await removePath(SHARED_COPIES);
    await mkdir(SHARED_COPIES);
    await copyFile(pathOf(name), `${SHARED_COPIES}/${fileName}`);
    const url = `file://${SHARED_COPIES}/${encodeURIComponent(fileName)}`;
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
};
