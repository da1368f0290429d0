// Deletes a photo or voice note, whether or not it has been uploaded.

import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../context/RuntimeContext';
import type { RideMedium } from '../../../hooks/recording/useRideMedia';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import { uploadStateOf } from '../../../outbox/uploads';
import { useDeleteMediaMutation } from '../../../services/media';
import RoundButton from '../../controls/RoundButton';

interface DeleteMediumButtonProps {
  medium: RideMedium;
  look: 'bare' | 'tile';
  onConfirmed?(): void;
}

export default function DeleteMediumButton({
  medium: { id, kind, upload },
  look,
  onConfirmed,
}: DeleteMediumButtonProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [deleteMedia] = useDeleteMediaMutation();

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t(`recording.summary.deleteMedium.${kind}`),
      confirmLabel: t('common.delete'),
    });
    if (!isSure) return;
    onConfirmed?.();
    if (upload || (await attempt(deleteMedia(id).unwrap()))) outbox.discard(id);
  }

  return (
    <RoundButton
      look={look}
      glyph={Trash}
      label={t('common.delete')}
      disabled={uploadStateOf(upload) === 'uploading'}
      onPress={remove}
    />
  );
}
