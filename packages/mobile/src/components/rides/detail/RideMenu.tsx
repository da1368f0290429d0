// The floating button with the rarer things to do with a ride. Its leaders edit,
// cancel and delete it here, and others report it.

import { useNavigation } from '@react-navigation/native';
import type { CancelRequest, Ride } from '@softpedal/shared';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/RuntimeContext';
import { managesEvent } from '../../../helpers/rides/paceGroups';
import { isOver, isUnderWay } from '../../../helpers/rides/rides';
import { useRidePermissions } from '../../../hooks/rides/useRidePermissions';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import { useMe } from '../../../hooks/useMe';
import {
  useCancelRideMutation,
  useDeleteRideMutation,
} from '../../../services/rides/rides';
import ReportMenu from '../../reports/ReportMenu';
import RideScopeSheet from '../RideScopeSheet';

interface RideMenuProps {
  ride: Ride;
  /** The server does not know yet when the ride was started with no signal. */
  isRecording: boolean;
}

export default function RideMenu({
  ride,
  isRecording,
}: RideMenuProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const me = useMe();
  const [cancelRide] = useCancelRideMutation();
  const [deleteRide] = useDeleteRideMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const may = useRidePermissions(ride);
  const isAtRest = !isRecording && !isUnderWay(ride);
  const isPast = isOver(ride) || Date.parse(ride.startsAt) < clock.now();
  const isInSeries = ride.seriesId !== null;
  const isInEvent = ride.paceGroups.length > 0;

  async function cancel(request: CancelRequest): Promise<void> {
    if (await attempt(cancelRide({ ...request, id: ride.id }).unwrap()))
      setIsCancelling(false);
  }

  async function remove(): Promise<void> {
    const warning = t('rides.delete.message');
    const isSure = await confirm({
      title: t('rides.delete.title'),
      message:
        isInSeries || isInEvent
          ? `${warning} ${t('planning.scope.othersStay')}`
          : warning,
      confirmLabel: t('rides.delete.action'),
      cancelLabel: t('rides.keep'),
    });
    const isDeleted = isSure && (await attempt(deleteRide(ride.id).unwrap()));
    if (isDeleted && navigation.isFocused())
      navigation.navigate('Tabs', undefined, { pop: true });
  }

  return (
    <>
      <ReportMenu
        look="floating"
        title={ride.title}
        target={!may.manage && { kind: 'ride', targetId: ride.id }}
        items={[
          may.manage && {
            glyph: Pencil,
            label: t('rides.editor.edit'),
            onPress: () =>
              navigation.navigate('RideEditor', { rideId: ride.id }),
          },
          isAtRest &&
            isPast && {
              glyph: Repeat,
              label: t('planning.again'),
              onPress: () =>
                navigation.navigate('RideEditor', { pastRideId: ride.id }),
            },
          may.cancel &&
            !isRecording && {
              glyph: CalendarX,
              label: t('rides.cancel.action'),
              onPress: () => setIsCancelling(true),
            },
          may.manage &&
            isAtRest && {
              glyph: Trash,
              label: t('rides.delete.action'),
              destructive: true,
              onPress: remove,
            },
        ]}
      />
      {isCancelling && (
        <RideScopeSheet
          ride={ride}
          purpose="cancel"
          asks={{
            dates: isInSeries,
            groups: isInEvent && managesEvent(ride, me.id),
            reason: true,
          }}
          onConfirm={cancel}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
