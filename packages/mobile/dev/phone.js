// The entry of debug builds: real hardware, with fake push and billing.

import '../src/device/phone/polyfills';
import { registerApp } from '../registerApp';
import { createLog } from '../src/device/log';
import { createPhone } from '../src/device/phone';
import { createFakeBilling } from './standIns/billing';
import { fakePush } from './standIns/push';

const phone = createPhone(
  `http://${process.env.DEV_SERVER_HOST || 'localhost:3000'}`
);

registerApp({
  ...phone,
  log: createLog(phone.files, phone.clock, console.warn),
  billing: createFakeBilling(() => 'active'),
  push: fakePush,
});
