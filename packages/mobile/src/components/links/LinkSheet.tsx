// Says what a link gives away, and sends, copies or withdraws it. No link is
// made until the rider sends or copies one.

import Copy from 'lucide-react-native/icons/copy';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useToast } from '../../hooks/useToast';
import {
  useGetLinkQuery,
  useMakeLinkMutation,
  useWithdrawLinkMutation,
  type LinkSubject,
} from '../../services/rides/shareLinks';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import Sheet from '../layout/Sheet';
import Row from '../lists/Row';

interface LinkSheetProps {
  subject: LinkSubject;
  /** The main button's work, such as opening the share sheet. */
  onSend(url: string): Promise<void>;
  onClose(): void;
}

export default function LinkSheet({
  subject,
  onSend,
  onClose,
}: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const exists = Boolean(useGetLinkQuery(subject).currentData?.url);
  const [makeLink, making] = useMakeLinkMutation();
  const [withdrawLink] = useWithdrawLinkMutation();
  const { kind } = subject;

  async function send(): Promise<void> {
    const { url } = await makeLink(subject).unwrap();
    await onSend(url);
  }

  async function copy(): Promise<void> {
    const { url } = await makeLink(subject).unwrap();
    sharing.copy(url);
    toast(t('links.copied'));
  }

  async function withdraw(): Promise<void> {
    const isSure = await confirm({
      title: t('links.withdrawTitle'),
      message: t(`links.${kind}.withdrawn`),
      confirmLabel: t('links.withdraw'),
    });
    if (!isSure) return;
    await withdrawLink(subject).unwrap();
    toast(t('links.isWithdrawn'));
    onClose();
  }

  return (
    <Sheet title={t(`links.${kind}.title`)} onClose={onClose}>
      <AppText color="quiet">{t(`links.${kind}.intro`)}</AppText>
      <Button
        label={t(`links.${kind}.send`)}
        busy={making.isLoading}
        onPress={() => attempt(send())}
      />
      <View>
        <Row
          glyph={Copy}
          title={t('links.copy')}
          onPress={() => attempt(copy())}
        />
        {exists && (
          <Row
            glyph={Link2Off}
            color="danger"
            title={t('links.withdraw')}
            onPress={() => attempt(withdraw())}
          />
        )}
      </View>
    </Sheet>
  );
}
