// The screens of groups: their page, joining them and running them.

import ChannelsScreen from '../../screens/groups/ChannelsScreen';
import GroupDetailsScreen from '../../screens/groups/GroupDetailsScreen';
import GroupEditorScreen from '../../screens/groups/GroupEditorScreen';
import GroupInviteScreen from '../../screens/groups/GroupInviteScreen';
import GroupScreen from '../../screens/groups/GroupScreen';
import JoinGroupScreen from '../../screens/groups/JoinGroupScreen';
import NewPostScreen from '../../screens/groups/NewPostScreen';
import PaceBandsScreen from '../../screens/groups/PaceBandsScreen';
import ScanInviteScreen from '../../screens/groups/ScanInviteScreen';
import { Stack } from '../stack';

export type GroupParams = {
  Group: { groupId: string };
  GroupChannels: { groupId: string };
  GroupDetails: { groupId: string };
  /** Without `groupId` it founds a group. */
  GroupEditor: { groupId?: string };
  GroupInvite: { groupId: string };
  JoinGroup: { inviteCode: string };
  NewPost: { groupId: string };
  PaceBands: { groupId: string };
  ScanInvite: undefined;
};

export const groupScreens = (
  <>
    <Stack.Screen name="Group" component={GroupScreen} />
    <Stack.Screen name="GroupChannels" component={ChannelsScreen} />
    <Stack.Screen name="GroupDetails" component={GroupDetailsScreen} />
    <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
    <Stack.Screen name="GroupInvite" component={GroupInviteScreen} />
    <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
    <Stack.Screen name="NewPost" component={NewPostScreen} />
    <Stack.Screen name="PaceBands" component={PaceBandsScreen} />
    <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
  </>
);
