export type SafetyParams = {
  Profile: undefined;
  Rider: { userId: string };
  FindRiders: undefined;
  Zones: { addHere: true } | undefined;
  Contacts: undefined;
  SosView: { token: string };
};

export const safetyScreens = <></>;

export const screensWithNoAccount = <></>;
