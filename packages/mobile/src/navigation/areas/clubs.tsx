// The screens of groups: their page, joining them and running them.

import ChannelsScreen from '../../screens/clubs/ChannelsScreen';
import GroupDetailsScreen from '../../screens/clubs/GroupDetailsScreen';
import GroupEditorScreen from '../../screens/clubs/GroupEditorScreen';
import GroupInviteScreen from '../../screens/clubs/GroupInviteScreen';
import GroupScreen from '../../screens/clubs/GroupScreen';
import JoinGroupScreen from '../../screens/clubs/JoinGroupScreen';
import NewPostScreen from '../../screens/clubs/NewPostScreen';
import PaceBandsScreen from '../../screens/clubs/PaceBandsScreen';
import ScanInviteScreen from '../../screens/clubs/ScanInviteScreen';
import { Stack } from '../stack';

export type ClubParams = {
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

export const clubScreens = (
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
