// Shares a link with which someone at home can follow me on this ride.

import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import LinkRow from './LinkRow';

interface FollowMeRowProps {
  rideId: string;
}

export default function FollowMeRow({
  rideId,
}: FollowMeRowProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  return (
    <LinkRow
      glyph={House}
      subject={{ kind: 'followMe', rideId }}
      onSend={url => sharing.shareText(t('links.followMe.message', { url }))}
    />
  );
}
