import type { Area } from '..';
import { meRoutes } from './me';
import { signInRoutes } from './signIn';

export const accountArea: Area = { open: [signInRoutes], signedIn: [meRoutes] };
