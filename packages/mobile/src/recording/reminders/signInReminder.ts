// Asks a rider whose sign-in runs out during a ride to sign in, until they have.

import type { Core } from '../../services/core';
import { selectIsSignedIn } from '../../store/account';
import { selectRecording } from '../../store/riding/recording';
import { SIGN_IN_NOTICE_ID, signInNotice } from './notifications';

export function askToSignInWhenExpired({
  device: { notifications },
  i18n,
  store,
  watch,
}: Core): void {
  watch(selectIsSignedIn, isSignedIn => {
    const recording = selectRecording(store.getState());
    return recording && !isSignedIn
      ? notifications.show(signInNotice(i18n, recording))
      : notifications.cancel(SIGN_IN_NOTICE_ID);
  });
}
