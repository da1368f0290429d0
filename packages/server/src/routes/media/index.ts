import type { Area } from '..';
import { mediaRoutes } from './media';

export const mediaArea: Area = { open: [], signedIn: [mediaRoutes] };
