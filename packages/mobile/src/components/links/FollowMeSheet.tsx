// Shares a link with which someone at home can follow me on this ride.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import LinkSheet from './LinkSheet';

interface FollowMeSheetProps {
  rideId: string;
  onClose(): void;
}

export default function FollowMeSheet({
  rideId,
  onClose,
}: FollowMeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  return (
    <LinkSheet
      subject={{ kind: 'followMe', rideId }}
      onSend={url => sharing.shareText(t('links.followMe.message', { url }))}
      onClose={onClose}
    />
  );
}
