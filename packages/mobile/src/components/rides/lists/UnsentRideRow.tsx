// A ride that was finished on this phone, and has not all reached the server.

import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTrack } from '../../../hooks/recording/useTrack';
import { useRideTime } from '../../../hooks/rides/useRideTime';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import { selectTrackUpload } from '../../../outbox/uploads';
import type { StoredTrack } from '../../../store/riding/recording';
import Row from '../../lists/Row';
import UploadBadge from '../../recording/UploadBadge';
import RidePicture from './RidePicture';

interface UnsentRideRowProps {
  stored: StoredTrack;
}

export default function UnsentRideRow({
  stored,
}: UnsentRideRowProps): ReactElement {
  const { rideId, title, startedAt } = stored;
  const { id: userId, timeZone } = useMe();
  const format = useFormat();
  const navigation = useNavigation();
  const when = useRideTime({
    startsAt: new Date(startedAt).toISOString(),
    timeZone,
  });
  const track = useTrack({ rideId, userId }, stored).currentData;
  const upload = useAppSelector(state => selectTrackUpload(state, rideId));
  return (
    <Row
      title={title}
      detail={track ? `${when}\n${format.distance(track.distanceM)}` : when}
      leading={<RidePicture glyph={Bike} />}
      trailing={<UploadBadge upload={upload} />}
      onPress={() => navigation.navigate('RideSummary', { rideId })}
    />
  );
}
