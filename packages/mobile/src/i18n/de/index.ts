import type { German } from '../languages';
import { account } from './account';
import { attendance } from './attendance';
import { chat } from './chat';
import { groups } from './groups';
import { common, units, validation } from './common';
import { dashboard } from './dashboard';
import { detours } from './detours';
import { errors } from './errors';
import { files } from './files';
import { home } from './home';
import { links } from './links';
import { media } from './media';
import { notifications } from './notifications';
import { loops } from './loops';
import { planning } from './planning';
import { recording } from './recording';
import { rides } from './rides';
import { routes } from './routes';
import { safety } from './safety';
import { sensors } from './sensors';
import { signals } from './signals';
import { signIn } from './signIn';
import { stops } from './stops';
import { tracks } from './tracks';
import { voice } from './voice';

export const de: German = {
  account,
  attendance,
  chat,
  groups,
  common,
  dashboard,
  detours,
  errors,
  files,
  home,
  links,
  media,
  notifications,
  loops,
  planning,
  recording,
  rides,
  routes,
  safety,
  sensors,
  signals,
  signIn,
  stops,
  tracks,
  voice,
  units,
  validation,
};
