// Every area of the API.

import type { Router } from 'express';
import type { Context } from '../context';
import { accountArea } from './accounts';
import { assetRoutes } from './assets';
import { chatArea } from './chat';
import { groupArea } from './groups';
import { healthRoutes } from './health';
import { linkArea } from './links';
import { mapArea } from './maps';
import { mediaArea } from './media';
import { notificationArea } from './notifications';
import { rideArea } from './rides';
import { safetyArea } from './safety';

type Routes = (context: Context) => Router;

export interface Area {
  /** Routes that answer without sign-in. */
  open: Routes[];
  signedIn: Routes[];
}

export const AREAS: Area[] = [
  { open: [healthRoutes, assetRoutes], signedIn: [] },
  accountArea,
  chatArea,
  groupArea,
  linkArea,
  mapArea,
  mediaArea,
  notificationArea,
  rideArea,
  safetyArea,
];
