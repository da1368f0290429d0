import type { Spanish } from '../languages';
import { accountPage } from './accountPage';
import { course } from './course';
import { errorPage } from './errorPage';
import { followPage } from './followPage';
import { invitePage } from './invitePage';
import { mail } from './mail';
import { names } from './names';
import { notifications } from './notifications';
import { privacyPage } from './privacyPage';
import { rideNotices } from './rideNotices';
import { ridePage } from './ridePage';
import { sosPage } from './sosPage';

export const es: Spanish = {
  dateLocale: 'es',
  accountPage,
  course,
  errorPage,
  followPage,
  invitePage,
  mail,
  names,
  notifications,
  privacyPage,
  rideNotices,
  ridePage,
  sosPage,
};
