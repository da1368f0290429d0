// Whatever is wrong, under the dashboard's header, the gravest first.

import type { ReactElement } from 'react';
import SosPanel from '../../sos/SosPanel';
import OfflineNotice from '../../states/OfflineNotice';
import NoPlaceNotice from './NoPlaceNotice';
import RecordingNotice from './RecordingNotice';
import RefusedUploadNotice from './RefusedUploadNotice';
import SosAlerts from './SosAlerts';
import SoundNotice from './SoundNotice';

interface BannersProps {
  rideId: string;
  isRiding: boolean;
  onShowRider(userId: string): void;
}

export default function Banners({
  rideId,
  isRiding,
  onShowRider,
}: BannersProps): ReactElement {
  return (
    <>
      <SosPanel />
      <SosAlerts rideId={rideId} onShowRider={onShowRider} />
      {isRiding && <RecordingNotice />}
      <NoPlaceNotice rideId={rideId} />
      <OfflineNotice savesLocally />
      <RefusedUploadNotice rideId={rideId} />
      {isRiding && <SoundNotice />}
    </>
  );
}
