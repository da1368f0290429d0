// Tells of an upload that the server refused. A full plan gets a banner that
// leads to the Paywall, which must never open by itself over a ride.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rideIdOf } from '../../../commands';
import { useOpenPaywall } from '../../../hooks/account/useOpenPaywall';
import { useAppSelector } from '../../../hooks/useStore';
import { selectPrivacyChangeFailed } from '../../../outbox/positionHold';
import { selectUnsentEntries } from '../../../store/outbox';
import UnsentNotice from '../../recording/UnsentNotice';
import Notice from '../../states/Notice';

interface RefusedUploadNoticeProps {
  rideId: string;
}

export default function RefusedUploadNotice({
  rideId,
}: RefusedUploadNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const privacyChangeFailed = useAppSelector(selectPrivacyChangeFailed);
  const refused = useAppSelector(selectUnsentEntries).filter(
    entry => rideIdOf(entry.command) === rideId && entry.state === 'failed'
  );
  if (refused.length === 0 && !privacyChangeFailed) return null;

  const limit = refused
    .map(entry => entry.failure)
    .find(failure => failure?.code === 'tier_limit');
  if (!limit || privacyChangeFailed) return <UnsentNotice />;
  return (
    <Notice
      tone="warning"
      glyph={CircleAlert}
      message={t('dashboard.notices.storageFull')}
      action={{
        label: t('recording.uploads.seePlans'),
        onPress: () => openPaywall(limit),
      }}
    />
  );
}
