import type { Area } from '..';
import { meRoutes } from './me';
import { passkeyRoutes, passkeySignInRoutes } from './passkeys';
import { platformRoutes } from './platforms';
import { sensorRoutes } from './sensors';
import { signInRoutes } from './signIn';
import { subscriptionRoutes } from './subscription';
import { supportRoutes } from './support';

export const accountArea: Area = {
  open: [passkeySignInRoutes, platformRoutes, signInRoutes],
  signedIn: [
    meRoutes,
    passkeyRoutes,
    sensorRoutes,
    subscriptionRoutes,
    supportRoutes,
  ],
};
