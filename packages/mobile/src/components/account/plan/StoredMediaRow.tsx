// One of the rider's photos or voice notes, to look at, listen to or delete.

import type { Media } from '@softpedal/shared';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllowanceText } from '../../../hooks/account/useAllowanceText';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import { useFormat } from '../../../hooks/useFormat';
import { useDeleteMediaMutation } from '../../../services/media';
import { spacing, target } from '../../../theme/tokens';
import IconDisc from '../../basics/IconDisc';
import RoundButton from '../../controls/RoundButton';
import Sheet from '../../layout/Sheet';
import Row from '../../lists/Row';
import PhotoTile from '../../media/PhotoTile';
import PhotoViewer from '../../media/PhotoViewer';
import VoicePlayer from '../../media/VoicePlayer';

interface StoredMediaRowProps {
  media: Media;
}

export default function StoredMediaRow({
  media: { id, kind, sizeBytes, durationMs, createdAt },
}: StoredMediaRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const allowanceText = useAllowanceText();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [deleteMedia, { isLoading }] = useDeleteMediaMutation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`account.storage.${kind}`);
  const date = format.date(createdAt);
  const open = (): void => setIsOpen(true);
  const close = (): void => setIsOpen(false);

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('account.storage.delete.title'),
      message: t('account.storage.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (isSure) await attempt(deleteMedia(id).unwrap());
  }

  return (
    <View style={styles.frame}>
      {kind === 'photo' ? (
        <PhotoTile mediaId={id} style={styles.photo} onPress={open} />
      ) : (
        <IconDisc glyph={Mic} />
      )}
      <View style={styles.row}>
        <Row
          title={title}
          detail={`${date} · ${allowanceText('storageBytes', sizeBytes)}`}
          onPress={open}
          control={
            <RoundButton
              look="bare"
              glyph={Trash}
              label={t(`account.storage.delete.${kind}`, { date })}
              disabled={isLoading}
              onPress={remove}
            />
          }
        />
      </View>
      {isOpen && kind === 'photo' && (
        <PhotoViewer mediaIds={[id]} onClose={close} />
      )}
      {isOpen && kind === 'voice' && (
        <Sheet title={title} onClose={close}>
          <VoicePlayer mediaId={id} durationMs={durationMs} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  photo: { width: target.thumb, height: target.thumb },
  row: { flex: 1 },
});
