import type { Area } from '..';
import { associationRoutes } from './associations';
import { dataRoutes } from './data';
import { deletionPageRoutes } from './deletionPage';
import { meRoutes } from './me';
import { passkeyRoutes, passkeySignInRoutes } from './passkeys';
import { privacyPageRoutes } from './privacyPage';
import { sensorRoutes } from './sensors';
import { signInRoutes } from './signIn';
import { subscriptionRoutes } from './subscription';
import { supportRoutes } from './support';

export const accountArea: Area = {
  open: [
    associationRoutes,
    deletionPageRoutes,
    passkeySignInRoutes,
    privacyPageRoutes,
    signInRoutes,
  ],
  signedIn: [
    dataRoutes,
    meRoutes,
    passkeyRoutes,
    sensorRoutes,
    subscriptionRoutes,
    supportRoutes,
  ],
};
