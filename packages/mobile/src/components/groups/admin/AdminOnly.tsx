// Loads the group for an admin's screen, which closes to a rider who is demoted.

import type { Group } from '@softpedal/shared';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetGroupQuery } from '../../../services/groups/groups';
import LoadedScreen from '../../layout/LoadedScreen';
import Screen from '../../layout/Screen';
import EmptyState from '../../states/EmptyState';

interface AdminOnlyProps {
  groupId: string;
  children(group: Group): ReactElement;
}

export default function AdminOnly({
  groupId,
  children,
}: AdminOnlyProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedScreen query={useGetGroupQuery(groupId)}>
      {group =>
        group.myRole === 'admin' ? (
          children(group)
        ) : (
          <Screen>
            <EmptyState
              glyph={ShieldOff}
              title={t('groups.details.notAdmin')}
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
