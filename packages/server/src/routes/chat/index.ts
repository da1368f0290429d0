import type { Area } from '..';
import { channelRoutes } from './channels';
import { groupChannelRoutes } from './groupChannels';
import { messageRoutes } from './messages';

export const chatArea: Area = {
  open: [],
  signedIn: [channelRoutes, groupChannelRoutes, messageRoutes],
};
