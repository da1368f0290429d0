// What an admin can do about one member: change their role, or remove them.

import type { Member } from '@softpedal/shared';
import Crown from 'lucide-react-native/icons/crown';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../../hooks/useAttempt';
import { useConfirm } from '../../../hooks/dialogs/useConfirm';
import { useMe } from '../../../hooks/useMe';
import { useAppSelector } from '../../../hooks/useStore';
import {
  useChangeRoleMutation,
  useHandOverGroupMutation,
  useRemoveMemberMutation,
} from '../../../services/groups/groups';
import { selectSosAlerts } from '../../../store/safety/sosAlerts';
import MenuSheet from '../../layout/MenuSheet';

interface MemberMenuProps {
  member: Member;
  ownerId: string;
  onClose(): void;
}

export default function MemberMenu({
  member,
  ownerId,
  onClose,
}: MemberMenuProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const myId = useMe().id;
  const isMe = myId === member.userId;
  const isInSos = useAppSelector(selectSosAlerts).some(
    alert => alert.userId === member.userId
  );
  const [changeRole] = useChangeRoleMutation();
  const [handOverGroup] = useHandOverGroupMutation();
  const [removeMember] = useRemoveMemberMutation();

  async function demote(): Promise<void> {
    const isSure =
      !isMe ||
      (await confirm({
        title: t('groups.members.stepDownQuestion'),
        confirmLabel: t('groups.members.stepDown'),
      }));
    if (isSure)
      await attempt(changeRole({ ...member, role: 'member' }).unwrap());
  }

  async function handOver(): Promise<void> {
    const isSure = await confirm({
      title: t('groups.members.handOverQuestion', { name: member.displayName }),
      message: t('groups.members.handOverWarning'),
      confirmLabel: t('groups.members.handOver'),
    });
    if (isSure) await attempt(handOverGroup(member).unwrap());
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('groups.members.removeQuestion', { name: member.displayName }),
      message: isInSos
        ? t('safety.sos.other.removal', { name: member.displayName })
        : t('groups.members.removeWarning'),
      confirmLabel: t('common.remove'),
    });
    if (isSure) await attempt(removeMember(member).unwrap());
  }

  return (
    <MenuSheet
      title={member.displayName}
      onClose={onClose}
      items={[
        member.role === 'member' && {
          glyph: Shield,
          label: t('groups.members.promote'),
          onPress: () =>
            attempt(changeRole({ ...member, role: 'admin' }).unwrap()),
        },
        member.role === 'admin' && {
          glyph: ShieldOff,
          label: t(isMe ? 'groups.members.stepDown' : 'groups.members.demote'),
          onPress: demote,
        },
        myId === ownerId && {
          glyph: Crown,
          label: t('groups.members.handOver'),
          onPress: handOver,
        },
        !isMe && {
          glyph: UserMinus,
          label: t('groups.members.remove'),
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}
