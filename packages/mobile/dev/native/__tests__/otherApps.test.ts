import { safetyServer } from '../../testing/records/safety';
import { MAYA } from '../../testing/testPhone';
import { PLATFORMS } from '../host';
import { followLink, newInstall, openApp, startApp, t } from './releaseApp';

const PROFILE_LINK = 'softpedal://profile';

describe.each(PLATFORMS)('on %s', platform => {
  test('a new install opens on the sign-in screen', async () => {
    const { screen } = await openApp(platform, { kept: newInstall() });
    expect(screen.words()).toContain(t('signIn.sendCode'));
  });

  test('a link opens its screen in an app that had only been woken', async () => {
    const app = startApp(platform, { launchUrl: PROFILE_LINK });
    await app.wake();
    await app.open();
    expect(app.screen.words()).toContain(t('safety.profile.share'));
  });

  test('a link reaches the share sheet', async () => {
    const app = await openApp(platform);
    await followLink(app, PROFILE_LINK);
    await app.screen.press(t('safety.profile.share'));
    expect(app.outputs.shared[0].message).toContain(MAYA.id);
  });

  test('a downloaded file reaches the share sheet', async () => {
    const server = safetyServer();
    server.on('GET /me/export', { rides: [] });
    const { kept, outputs, screen } = await openApp(platform, { server });
    await screen.press(t('home.settings'));
    await screen.press(t('account.export.title'));
    const [{ url, urls = [url] }] = outputs.shared;
    const { pathname } = new URL(urls[0]);
    expect(kept.files.get(pathname).toString()).toBe('{"rides":[]}');
  });
});
