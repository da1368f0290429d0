import { accountPage } from './accountPage';
import { invitePage } from './invitePage';
import { mail } from './mail';
import { notifications } from './notifications';
import { sosPage } from './sosPage';

export const en = { accountPage, invitePage, mail, notifications, sosPage };
