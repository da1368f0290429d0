// The less usual things to do with a ride of one's own.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackActions } from '../../hooks/recording/useTrackActions';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import MenuButton from '../layout/MenuButton';

interface SummaryMenuProps {
  title: string;
  /** Absent until the server has it. */
  ride?: Ride;
  /** What is still on its way would bring a deleted track back. */
  isUploading: boolean;
  actions: TrackActions;
}

export default function SummaryMenu({
  title,
  ride,
  isUploading,
  actions,
}: SummaryMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMySoloRide = useManagesRide(ride) && ride?.solo;

  return (
    <MenuButton
      look="floating"
      title={title}
      items={[
        {
          label: t('tracks.trim.title'),
          glyph: Scissors,
          onPress: actions.trim,
        },
        {
          label: t('tracks.makeRoute'),
          glyph: Route,
          onPress: actions.makeRoute,
        },
        {
          label: t('recording.summary.exportGpx'),
          glyph: Download,
          onPress: actions.exportGpx,
        },
        ride?.solo === false &&
          !ride.trackOnly && {
            label: t('recording.summary.details'),
            glyph: Info,
            onPress: () =>
              navigation.navigate('Ride', { rideId: ride.id }, { pop: true }),
          },
        ride?.trackOnly === false && {
          label: t('planning.again'),
          glyph: Repeat,
          onPress: () =>
            navigation.navigate('RideEditor', { pastRideId: ride.id }),
        },
        ride !== undefined &&
          !isUploading && {
            label: t(`tracks.delete.${isMySoloRide ? 'ride' : 'track'}.label`),
            glyph: Trash,
            destructive: true,
            onPress: isMySoloRide ? actions.deleteRide : actions.deleteTrack,
          },
      ]}
    />
  );
}
