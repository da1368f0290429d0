export type AccountParams = {
  Settings: undefined;
  /** `allowance` is the limit that was met, if that is why it opened. */
  Paywall: { allowance: string } | undefined;
  Sensors: undefined;
  EditProfile: undefined;
};

export const accountScreens = <></>;
