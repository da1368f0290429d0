// The app on a phone-sized page, and what a rider does with it.

import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { server } from './accounts';
import { browser } from './browser';

/** With no account it opens at sign-in. `screen` takes Playwright's options. */
export async function openPhone(
  account = null,
  { world = {}, ...screen } = {}
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    ...screen,
  });
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', error => crashes.push(error.stack));

  const named = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });

  const phone = {
    page,
    text: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    marker: name => named('img', name),
    /** Waits until the text is on screen. */
    sees: text => phone.text(text).first().waitFor(),
    /** A sheet or dialog comes last on the page, and is what a finger would hit. */
    press: (name, role = 'button') => named(role, name).last().click(),
    type: (label, text) => named('textbox', label).last().fill(text),
    openTab: name => page.getByRole('tablist').getByLabel(name).click(),
    world: () => page.evaluate(() => globalThis.phone.world.get()),
    setWorld: changes =>
      page.evaluate(next => globalThis.phone.world.set(next), changes),
    skipTime: ms =>
      page.evaluate(skipped => globalThis.phone.clock.skip(skipped), ms),
    openLink: link =>
      page.evaluate(url => globalThis.phone.world.openLink(url), link),
    relaunch: () => page.reload(),

    /** Saves a picture of the screen when SCREENSHOT_DIR is set. */
    async screenshot(name) {
      const folder = process.env.SCREENSHOT_DIR;
      if (!folder) return;
      // Lets sheets and map tiles come to rest.
      await page.waitForTimeout(600);
      await page.screenshot({ path: path.join(folder, `${name}.png`) });
    },
  };

  onTestFinished(async ({ task }) => {
    if (task.result.state === 'fail')
      await phone.screenshot(
        `failed-${account?.user.displayName ?? 'visitor'}`
      );
    await context.close();
    expect(crashes).toEqual([]);
  });

  await page.goto(`${server.url}/preview/phone.html`);
  await phone.setWorld(world);
  if (account) {
    const { accessToken, refreshToken, user } = account;
    await page.evaluate(signedIn => globalThis.phone.signIn(signedIn), {
      accessToken,
      refreshToken,
      user,
    });
    await page.getByRole('tablist').waitFor();
  }
  return phone;
}
