// What a group is about, the way out of it and, for its admins, its settings.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SettingRows from '../../components/groups/admin/SettingRows';
import ExitRows from '../../components/groups/ExitRows';
import GroupAbout from '../../components/groups/GroupAbout';
import LoadedScreen from '../../components/layout/LoadedScreen';
import Screen from '../../components/layout/Screen';
import ReportMenu from '../../components/reports/ReportMenu';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { useGetGroupQuery } from '../../services/groups/groups';

export default function GroupDetailsScreen({
  route,
}: ScreenProps<'GroupDetails'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <LoadedScreen query={useGetGroupQuery(route.params.groupId)}>
      {group => (
        <Screen
          title={t(`groups.details.${group.myRole ?? 'member'}`)}
          actions={
            group.ownerId !== me.id && (
              <ReportMenu
                title={group.name}
                target={{ kind: 'group', targetId: group.id }}
              />
            )
          }
        >
          <GroupAbout group={group} />
          <View>
            {group.myRole === 'admin' && <SettingRows group={group} />}
            {group.myRole && <ExitRows group={group} />}
          </View>
        </Screen>
      )}
    </LoadedScreen>
  );
}
