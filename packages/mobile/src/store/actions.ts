// Events that any slice or background task may respond to.

import { createAction } from '@reduxjs/toolkit';

/** A slow answer has come, and differs from the copy that was shown for it. */
export const copyOutdated = createAction('copyOutdated');

/** Returns every slice to its first state. */
export const accountForgotten = createAction('accountForgotten');
