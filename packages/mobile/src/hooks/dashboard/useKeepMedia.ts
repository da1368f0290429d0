// Keeps a photo or voice note with the ride, and says that it did.

import type { MediaKind } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import type { TemporaryFile } from '../../device/media';
import { queueMedia } from '../../outbox/queueMedia';
import { useAttempt } from '../useAttempt';
import { useToast } from '../useToast';

export function useKeepMedia(
  rideId: string
): (kind: MediaKind, file: TemporaryFile) => Promise<void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const attempt = useAttempt();
  const toast = useToast();
  return async (kind, file) => {
    if (await attempt(queueMedia(runtime, file, { kind, rideId })))
      toast(t(`dashboard.saved.${kind}`));
  };
}
