export type ClubParams = {
  Group: { groupId: string };
  JoinGroup: { inviteCode: string };
};

export const clubScreens = <></>;
