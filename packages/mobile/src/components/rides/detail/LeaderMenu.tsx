// The floating button with what only a ride's leaders can do: edit, cancel, delete.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnderWay } from '../../../helpers/rides';
import { useRidePermissions } from '../../../hooks/rides/useRidePermissions';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/useConfirm';
import {
  useCancelRideMutation,
  useDeleteRideMutation,
} from '../../../services/rides';
import MenuButton from '../../layout/MenuButton';

interface LeaderMenuProps {
  ride: Ride;
  /** The server does not know yet when the ride was started with no signal. */
  isRecording: boolean;
}

export default function LeaderMenu({
  ride,
  isRecording,
}: LeaderMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [cancelRide] = useCancelRideMutation();
  const [deleteRide] = useDeleteRideMutation();
  const may = useRidePermissions(ride);
  const isAtRest = !isRecording && !isUnderWay(ride);

  function ask(ending: 'cancel' | 'delete'): Promise<boolean> {
    return confirm({
      title: t(`rides.${ending}.title`),
      message: t(`rides.${ending}.message`),
      confirmLabel: t(`rides.${ending}.action`),
      cancelLabel: t('rides.keep'),
    });
  }

  async function cancel(): Promise<void> {
    if (await ask('cancel')) await attempt(cancelRide(ride.id).unwrap());
  }

  async function remove(): Promise<void> {
    if (!(await ask('delete'))) return;
    const isDeleted = await attempt(deleteRide(ride.id).unwrap());
    if (isDeleted && navigation.isFocused())
      navigation.navigate('Tabs', undefined, { pop: true });
  }

  return (
    <MenuButton
      look="floating"
      title={ride.title}
      items={[
        {
          glyph: Pencil,
          label: t('rides.editor.edit'),
          onPress: () => navigation.navigate('RideEditor', { rideId: ride.id }),
        },
        !isRecording &&
          may.cancel && {
            glyph: CalendarX,
            label: t('rides.cancel.action'),
            onPress: cancel,
          },
        isAtRest && {
          glyph: Trash,
          label: t('rides.delete.action'),
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}
