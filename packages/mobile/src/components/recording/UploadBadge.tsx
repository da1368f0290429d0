// Where an upload stands: queued, uploading, done or failed.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadStateOf, type Upload } from '../../outbox/uploads';
import Badge from '../basics/Badge';

const TONES = {
  queued: 'quiet',
  uploading: 'accent',
  done: 'good',
  failed: 'danger',
} as const;

interface UploadBadgeProps {
  /** Absent once it has arrived. */
  upload?: Upload;
}

export default function UploadBadge({
  upload,
}: UploadBadgeProps): ReactElement {
  const { t } = useTranslation();
  const state = uploadStateOf(upload);
  return (
    <Badge label={t(`recording.uploads.states.${state}`)} tone={TONES[state]} />
  );
}
