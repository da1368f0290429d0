// Opens the app on Settings.

import { press, showApp } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';

export async function openSettings(phone, conditions = {}) {
  phone ??= await startSignedInPhone();
  phone.world.set(conditions);
  await showApp(phone);
  await press('Settings');
  return phone;
}

export async function chooseMilesOffline() {
  const phone = await openSettings(null, { airplaneMode: true });
  await press(/^Units/);
  await press('Miles', 'radio');
  return phone;
}
