import { accountPage } from './accountPage';
import { errorPage } from './errorPage';
import { invitePage } from './invitePage';
import { mail } from './mail';
import { names } from './names';
import { notifications } from './notifications';
import { privacyPage } from './privacyPage';
import { rideNotices } from './rideNotices';
import { sosPage } from './sosPage';

export const en = {
  accountPage,
  errorPage,
  invitePage,
  mail,
  names,
  notifications,
  privacyPage,
  rideNotices,
  sosPage,
};
