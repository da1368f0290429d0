// The app's own link scheme, which notifications and landing pages use.

export const LINK_PREFIX = 'softpedal://';
