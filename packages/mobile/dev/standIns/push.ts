// A push token as a vendor would give one.

import type { PushTokens } from '../../src/device/notifications';

export const fakePush: PushTokens = { token: async () => 'fake-push-token' };
