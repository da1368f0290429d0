// The button that makes a passkey on this phone and adds it to the account.

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import { useBusyAttempt } from '../../hooks/useAttempt';
import { useToast } from '../../hooks/useToast';
import {
  useAddPasskeyMutation,
  useOfferPasskeyMutation,
} from '../../services/account/passkeys';
import Button from '../controls/Button';
import Notice from '../states/Notice';

const PHONE_NAME = Platform.select({ ios: 'iPhone', android: 'Android' });

export default function AddPasskey(): ReactElement {
  const { t } = useTranslation();
  const { log, passkeys } = useDevice();
  const [attempt, isBusy] = useBusyAttempt();
  const toast = useToast();
  const [offerPasskey] = useOfferPasskeyMutation();
  const [addPasskey] = useAddPasskeyMutation();

  async function register(): Promise<void> {
    const options = await offerPasskey().unwrap();
    const credential = await passkeys.create(options).catch(error => {
      log.error('make a passkey', error);
      toast(t('account.passkeys.notMade'));
      return null;
    });
    if (!credential) return;
    await addPasskey({ credential, name: PHONE_NAME }).unwrap();
    toast(t('account.passkeys.added'));
  }

  if (!passkeys.isSupported())
    return <Notice message={t('account.passkeys.unsupported')} />;
  return (
    <Button
      label={t('account.passkeys.add')}
      busy={isBusy}
      onPress={() => attempt(register())}
    />
  );
}
