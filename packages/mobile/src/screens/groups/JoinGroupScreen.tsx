// Where an invite leads: it shows the group, and the rider decides.

import { skipToken } from '@reduxjs/toolkit/query';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import GroupPortrait from '../../components/groups/GroupPortrait';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import FailureNotice from '../../components/states/FailureNotice';
import Loaded from '../../components/states/Loaded';
import { toFailure } from '../../helpers/failure';
import { useFormat } from '../../hooks/useFormat';
import { useLeave } from '../../hooks/useLeave';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetGroupQuery,
  useJoinByInviteMutation,
  usePreviewInviteQuery,
} from '../../services/groups/groups';

export default function JoinGroupScreen({
  route: { params },
}: ScreenProps<'JoinGroup'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const leave = useLeave();
  const preview = usePreviewInviteQuery(params.inviteCode);
  const invite = preview.currentData;
  const known = useGetGroupQuery(invite?.groupId ?? skipToken);
  const isMember = !known.error && Boolean(known.currentData?.myRole);
  const [joinByInvite, joining] = useJoinByInviteMutation();
  const { code } = toFailure(preview.error);

  async function join(): Promise<void> {
    const { data: group } = await joinByInvite(params.inviteCode);
    if (group) leave({ name: 'Group', params: { groupId: group.id } });
  }

  if (code === 'invite_unknown' || code === 'invite_expired') {
    return (
      <Screen title={t('groups.join.title')}>
        <EmptyState
          glyph={TicketX}
          title={t(`errors.${code}`)}
          action={{
            label: t('groups.join.another'),
            onPress: () => leave({ name: 'ScanInvite', params: undefined }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('groups.join.title')}
      footer={
        invite && (
          <>
            <AppText variant="small" color="quiet" centered>
              {isMember
                ? t('groups.join.alreadyIn')
                : t('groups.join.expires', {
                    day: format.day(invite.expiresAt),
                  })}
            </AppText>
            <FailureNotice error={joining.error} />
            <Button
              label={t(isMember ? 'groups.join.open' : 'groups.join.confirm')}
              busy={joining.isLoading}
              onPress={join}
            />
          </>
        )
      }
    >
      <View style={styles.middle}>
        <Loaded query={preview}>
          {({ groupId, name, description, memberCount: count }) => (
            <GroupPortrait
              id={groupId}
              name={name}
              summary={t('groups.memberCount', { count })}
              description={description}
            />
          )}
        </Loaded>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
