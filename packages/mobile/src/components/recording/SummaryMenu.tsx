// The less usual things to do with a ride of one's own.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useMe } from '../../hooks/useMe';
import { useShareGpx } from '../../hooks/useShareGpx';
import { useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { selectTrackUpload } from '../../outbox/uploads';
import { forgetTrack } from '../../recording/storedTracks';
import { useDeleteRideMutation } from '../../services/rides';
import { trackPath } from '../../services/tracks';
import { selectHasUnsentSamples } from '../../store/outbox';
import { selectFinishedTrack } from '../../store/recording';
import MenuButton from '../layout/MenuButton';

interface SummaryMenuProps {
  rideId: string;
  title: string;
  /** Absent until the server has it. */
  ride?: Ride;
  onDeleted(): void;
}

export default function SummaryMenu({
  rideId,
  title,
  ride,
  onDeleted,
}: SummaryMenuProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const shareGpx = useShareGpx();
  const toast = useToast();
  const userId = useMe().id;
  const isMine = useManagesRide(ride);
  const stored = useAppSelector(state => selectFinishedTrack(state, rideId));
  const upload = useAppSelector(state => selectTrackUpload(state, rideId));
  const [deleteRide] = useDeleteRideMutation();

  function exportGpx(): void {
    const path = `${trackPath({ rideId, userId })}/gpx`;
    if (selectHasUnsentSamples(runtime.store.getState(), rideId))
      toast(t('recording.summary.needsUpload'));
    else void shareGpx(path, title);
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('recording.summary.deleteTitle'),
      message: t('recording.summary.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isSure || !(await attempt(deleteRide(rideId).unwrap()))) return;
    onDeleted();
    if (stored) await forgetTrack(runtime, stored);
  }

  return (
    <MenuButton
      look="floating"
      title={title}
      items={[
        {
          label: t('recording.summary.exportGpx'),
          glyph: Download,
          onPress: exportGpx,
        },
        ride?.solo === false &&
          !ride.trackOnly && {
            label: t('recording.summary.details'),
            glyph: Info,
            onPress: () =>
              navigation.navigate('Ride', { rideId }, { pop: true }),
          },
        ride?.trackOnly === false && {
          label: t('planning.again'),
          glyph: Repeat,
          onPress: () =>
            navigation.navigate('RideEditor', { pastRideId: rideId }),
        },
        ride?.solo === true &&
          isMine &&
          !upload && {
            label: t('recording.summary.delete'),
            glyph: Trash,
            destructive: true,
            onPress: remove,
          },
      ]}
    />
  );
}
