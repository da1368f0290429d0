// The release entry: hands the real phone to the app.

import './src/device/phone/polyfills';
import { registerApp } from './registerApp';
import { createPhone } from './src/device/phone';
import { logUncaughtErrors } from './src/device/phone/uncaught';

const phone = createPhone(`https://${process.env.SERVER_HOST}`);
logUncaughtErrors(phone.log);
registerApp(phone);
