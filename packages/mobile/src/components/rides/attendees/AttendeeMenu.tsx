// What can be done about one rider on a ride: a place, a role, or removal.

import type { Attendee, Ride, RideRole } from '@softpedal/shared';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRidePermissions } from '../../../hooks/rides/useRidePermissions';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import { useMe } from '../../../hooks/useMe';
import {
  useChangeAttendeeMutation,
  useRemoveAttendeeMutation,
} from '../../../services/rides/rides';
import MenuButton from '../../layout/MenuButton';

interface AttendeeMenuProps {
  ride: Ride;
  rider: Attendee;
  onRole(role: RideRole | null): void;
}

export default function AttendeeMenu({
  ride,
  rider: { userId, displayName: name, rsvp, role, liveState },
  onRole,
}: AttendeeMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const isMe = useMe().id === userId;
  const may = useRidePermissions(ride);
  const [changeAttendee] = useChangeAttendeeMutation();
  const [removeAttendee] = useRemoveAttendeeMutation();
  const mayPlace = may.manage && may.join && rsvp !== 'declined';

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('rides.attendees.removeTitle', { name }),
      message:
        liveState === 'sos'
          ? t('safety.sos.other.removal', { name })
          : t('rides.attendees.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isSure) await attempt(removeAttendee({ id: ride.id, userId }).unwrap());
  }

  const items = [
    mayPlace &&
      rsvp === 'waitlisted' && {
        glyph: UserCheck,
        label: t('attendance.letIn'),
        onPress: () =>
          attempt(
            changeAttendee({ id: ride.id, userId, rsvp: 'going' }).unwrap()
          ),
      },
    mayPlace &&
      role !== 'leader' && {
        glyph: Star,
        label: t('attendance.make.leader'),
        onPress: () => onRole('leader'),
      },
    mayPlace &&
      role !== 'backMarker' && {
        glyph: Shield,
        label: t('attendance.make.backMarker'),
        onPress: () => onRole('backMarker'),
      },
    may.join &&
      (may.manage || isMe) &&
      role !== null && {
        glyph: StarOff,
        label: t(isMe ? 'attendance.stepDown.action' : 'attendance.endRole'),
        onPress: () => onRole(null),
      },
    may.manage &&
      !isMe &&
      userId !== ride.organizerId && {
        glyph: UserMinus,
        label: t('rides.attendees.remove', { name }),
        destructive: true,
        onPress: remove,
      },
  ];

  if (!items.some(Boolean)) return null;
  return (
    <MenuButton
      label={t('attendance.options', { name })}
      title={name}
      items={items}
    />
  );
}
