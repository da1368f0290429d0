// The entry of debug builds: real hardware, with fake push and billing.

import '../src/device/phone/polyfills';
import { registerApp } from '../registerApp';
import { createPhone } from '../src/device/phone';
import { createFakeBilling } from './standIns/billing';
import { fakePush } from './standIns/push';

registerApp({
  ...createPhone(`http://${process.env.DEV_SERVER_HOST || 'localhost:3000'}`),
  billing: createFakeBilling(() => 'active'),
  push: fakePush,
});
