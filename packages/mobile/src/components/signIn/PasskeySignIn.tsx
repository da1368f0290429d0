// The first screen's other way in: a passkey, with no address to type.

import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useMaySignInAs } from '../../hooks/account/useMaySignInAs';
import { useToast } from '../../hooks/useToast';
import { enterAccount } from '../../runtime/session';
import { endSession } from '../../runtime/signOuts';
import {
  useOfferPasskeySignInMutation,
  useSignInWithPasskeyMutation,
} from '../../services/account/passkeys';
import Button from '../controls/Button';
import FailureNotice from '../states/FailureNotice';

export default function PasskeySignIn(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const maySignInAs = useMaySignInAs();
  const toast = useToast();
  const [offerSignIn] = useOfferPasskeySignInMutation();
  const [signInWith] = useSignInWithPasskeyMutation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const { log, passkeys } = runtime.device;

  async function proveAndEnter(): Promise<void> {
    const options = await offerSignIn().unwrap();
    const credential = await passkeys.assert(options).catch(thrown => {
      log.error('use a passkey', thrown);
      toast(t('account.passkeys.notFound'));
      return null;
    });
    if (!credential) return;
    // Only the server's answer tells whose passkey it was.
    const signedIn = await signInWith(credential).unwrap();
    if (await maySignInAs(signedIn.user.email))
      await enterAccount(runtime, signedIn);
    else await endSession(runtime, signedIn.accessToken);
  }

  async function signIn(): Promise<void> {
    setIsBusy(true);
    setError(undefined);
    await proveAndEnter().catch(thrown => {
      log.error('sign in', thrown);
      setError(thrown);
    });
    setIsBusy(false);
  }

  if (!passkeys.isSupported()) return null;
  return (
    <>
      <Button
        look="secondary"
        glyph={KeyRound}
        label={t('account.passkeys.signIn')}
        busy={isBusy}
        onPress={signIn}
      />
      <FailureNotice error={error} onRetry={signIn} />
    </>
  );
}
