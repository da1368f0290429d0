// Events that any slice or background task may respond to.

import { createAction } from '@reduxjs/toolkit';

/** A slow answer has come, and differs from the copy that was shown for it. */
export const copyOutdated = createAction('copyOutdated');

/** The server says that the account on this phone is no more. */
export const accountDeleted = createAction('accountDeleted');

/** Returns every slice to its first state. */
export const accountForgotten = createAction('accountForgotten');
