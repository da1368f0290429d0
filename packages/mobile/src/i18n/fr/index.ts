import type { French } from '../languages';
import { account } from './account';
import { chat } from './chat';
import { groups } from './groups';
import { common, units, validation } from './common';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { home } from './home';
import { media } from './media';
import { notifications } from './notifications';
import { recording } from './recording';
import { rides } from './rides';
import { routes } from './routes';
import { safety } from './safety';
import { sensors } from './sensors';
import { signIn } from './signIn';
import { stops } from './stops';

export const fr: French = {
  account,
  chat,
  groups,
  common,
  dashboard,
  errors,
  home,
  media,
  notifications,
  recording,
  rides,
  routes,
  safety,
  sensors,
  signIn,
  stops,
  units,
  validation,
};
