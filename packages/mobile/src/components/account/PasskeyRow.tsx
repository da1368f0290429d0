// One of the account's passkeys, with the button that removes it.

import type { Passkey } from '@softpedal/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useRemovePasskeyMutation } from '../../services/account/passkeys';
import RoundButton from '../controls/RoundButton';
import Row from '../lists/Row';

interface PasskeyRowProps {
  passkey: Passkey;
}

export default function PasskeyRow({ passkey }: PasskeyRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [removePasskey, { isLoading }] = useRemovePasskeyMutation();
  const { id, createdAt, lastUsedAt } = passkey;
  const name = passkey.name || t('account.passkeys.unnamed');
  const history = [
    t('account.passkeys.addedOn', { date: format.date(createdAt) }),
    lastUsedAt &&
      t('account.passkeys.usedOn', { date: format.date(lastUsedAt) }),
  ];

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('account.passkeys.remove.title'),
      message: t('account.passkeys.remove.message'),
      confirmLabel: t('common.remove'),
    });
    if (isSure) await attempt(removePasskey(id).unwrap());
  }

  return (
    <Row
      glyph={KeyRound}
      title={name}
      detail={history.filter(Boolean).join('\n')}
      control={
        <RoundButton
          look="bare"
          glyph={Trash}
          label={t('account.passkeys.remove.label', { name })}
          disabled={isLoading}
          onPress={remove}
        />
      }
    />
  );
}
