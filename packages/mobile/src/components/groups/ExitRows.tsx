// Leaving a group and, for its owner, deleting it.

import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Group } from '@softpedal/shared';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMayLeaveRide } from '../../hooks/safety/useMayLeaveRide';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useMe } from '../../hooks/useMe';
import { useAppSelector } from '../../hooks/useStore';
import {
  useDeleteGroupMutation,
  useLeaveGroupMutation,
} from '../../services/groups/groups';
import { useGetRideQuery } from '../../services/rides/rides';
import { selectMySos } from '../../store/safety/safety';
import Row from '../lists/Row';

interface ExitRowsProps {
  group: Group;
}

export default function ExitRows({ group }: ExitRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const isOwner = useMe().id === group.ownerId;
  const [leaveGroup] = useLeaveGroupMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  const mayLeaveRide = useMayLeaveRide();
  const sos = useAppSelector(selectMySos);
  const sosRide = useGetRideQuery(sos?.rideId ?? skipToken).currentData;
  const isSosRideForMembers =
    sosRide?.groupId === group.id && sosRide.visibility !== 'public';

  async function exit(way: 'leave' | 'delete'): Promise<void> {
    if (
      way === 'leave' &&
      isSosRideForMembers &&
      !(await mayLeaveRide(sosRide.id))
    )
      return;
    const isSure = await confirm({
      title: t(`groups.${way}.question`, { name: group.name }),
      message:
        isOwner && way === 'leave'
          ? t('groups.leave.ownerWarning')
          : t(`groups.${way}.warning`),
      confirmLabel: t(`groups.${way}.confirm`),
    });
    const send = way === 'leave' ? leaveGroup : deleteGroup;
    if (isSure && (await attempt(send(group.id).unwrap())))
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Groups' }));
  }

  return (
    <>
      {group.memberCount > 1 && (
        <Row
          glyph={LogOut}
          color="danger"
          title={t('groups.leave.title')}
          onPress={() => exit('leave')}
        />
      )}
      {isOwner && (
        <Row
          glyph={Trash2}
          color="danger"
          title={t('groups.delete.title')}
          onPress={() => exit('delete')}
        />
      )}
    </>
  );
}
