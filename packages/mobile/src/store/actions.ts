// Events that any slice or background task may respond to.

import { createAction } from '@reduxjs/toolkit';
import type { ServerFrame } from '@softpedal/shared';

export const frameReceived = createAction<ServerFrame>('frameReceived');

/** Returns every slice to its first state. */
export const accountForgotten = createAction('accountForgotten');
