// Puts the dashboard's parts together. Each part reads the live view for
// itself, so this one is not redrawn as the ride goes on.

import type { LatLng } from '@softpedal/shared';
import { useCallback, useState, type ReactElement } from 'react';
import { useKeepMedia } from '../../hooks/dashboard/useKeepMedia';
import type { MapFocus } from '../../hooks/dashboard/useLiveCamera';
import { useLeaveGuard } from '../../hooks/dialogs/useLeaveGuard';
import { useMayDiscard } from '../../hooks/dialogs/useMayDiscard';
import { useMe } from '../../hooks/useMe';
import { target } from '../../theme/tokens';
import VoiceRecorder from '../media/VoiceRecorder';
import Banners from './banners/Banners';
import DashboardHeader from './banners/DashboardHeader';
import ActionRow from './controls/ActionRow';
import FocusButton from './controls/FocusButton';
import JoinButton from './controls/JoinButton';
import MoreButton from './controls/MoreButton';
import MuteButton from './controls/MuteButton';
import DashboardLayout from './DashboardLayout';
import GroupPanel from './group/GroupPanel';
import LiveMap from './map/LiveMap';
import DropRegroupSheet from './regroup/DropRegroupSheet';
import RollCallSheet from './regroup/RollCallSheet';
import SignalButton from './signals/SignalButton';

interface DashboardProps {
  rideId: string;
  isRiding: boolean;
  onFinish(): void;
}

export default function Dashboard({
  rideId,
  isRiding,
  onFinish,
}: DashboardProps): ReactElement {
  const me = useMe();
  const keepMedia = useKeepMedia(rideId);
  const [focus, setFocus] = useState<MapFocus>(
    isRiding ? { userId: me.id } : 'everything'
  );
  const [dropping, setDropping] = useState<{ spot?: LatLng } | null>(null);
  const [openPointId, setOpenPointId] = useState<string | null>(null);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const showRider = useCallback((userId: string) => setFocus({ userId }), []);
  const mayDiscard = useMayDiscard();
  useLeaveGuard(isSpeaking);

  async function finish(): Promise<void> {
    if (isSpeaking && !(await mayDiscard())) return;
    setIsSpeaking(false);
    onFinish();
  }

  return (
    <>
      <DashboardLayout
        focus={focus}
        map={
          <LiveMap
            rideId={rideId}
            isRiding={isRiding}
            focus={focus}
            onPan={() => setFocus('free')}
            onLongPress={spot => setDropping({ spot })}
            onOpenPoint={setOpenPointId}
          />
        }
        header={<DashboardHeader rideId={rideId} isRiding={isRiding} />}
        banners={
          <Banners
            rideId={rideId}
            isRiding={isRiding}
            onShowRider={showRider}
          />
        }
        leftButtons={
          <>
            <FocusButton rideId={rideId} focus={focus} onFocus={setFocus} />
            {isRiding && <SignalButton rideId={rideId} />}
          </>
        }
        rightButtons={
          <>
            {isRiding && <MuteButton />}
            <MoreButton
              rideId={rideId}
              isRiding={isRiding}
              onVoiceNote={() => setIsSpeaking(true)}
            />
          </>
        }
        panel={frame => (
          <GroupPanel
            {...frame}
            rideId={rideId}
            isRiding={isRiding}
            onShowRider={showRider}
            onOpenPoint={setOpenPointId}
          />
        )}
        footer={
          <>
            {isSpeaking && (
              <VoiceRecorder
                size={target.glove}
                onRecorded={file => keepMedia('voice', file)}
                onClose={() => setIsSpeaking(false)}
              />
            )}
            {isRiding ? (
              <ActionRow
                rideId={rideId}
                onFinish={finish}
                onDropRegroup={() => setDropping({})}
              />
            ) : (
              <JoinButton rideId={rideId} />
            )}
          </>
        }
      />
      {dropping && (
        <DropRegroupSheet
          rideId={rideId}
          pressedSpot={dropping.spot}
          onClose={() => setDropping(null)}
        />
      )}
      {openPointId !== null && (
        <RollCallSheet
          rideId={rideId}
          pointId={openPointId}
          onClose={() => setOpenPointId(null)}
        />
      )}
    </>
  );
}
