// A group's page: five tabs for a member, and an introduction for anyone else.

import type { ReactElement } from 'react';
import MemberView from '../../components/groups/MemberView';
import VisitorView from '../../components/groups/VisitorView';
import LoadedScreen from '../../components/layout/LoadedScreen';
import type { ScreenProps } from '../../navigation/types';
import { useGetGroupQuery } from '../../services/groups/groups';

export default function GroupScreen({
  route,
}: ScreenProps<'Group'>): ReactElement {
  return (
    <LoadedScreen query={useGetGroupQuery(route.params.groupId)}>
      {group =>
        group.myRole ? (
          <MemberView key={group.id} group={group} />
        ) : (
          <VisitorView key={group.id} group={group} />
        )
      }
    </LoadedScreen>
  );
}
