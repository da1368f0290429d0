import { LANGUAGES } from '@softpedal/shared';
import { screen } from '@testing-library/react-native';
import { createI18n, resources } from '..';
import {
  outlineOf,
  outlineRequiredOf,
} from '../../../../shared/dev/wordingOutline';
import { press, showApp } from '../../../dev/testing/showApp';
import { startPhone, startSignedInPhone } from '../../../dev/testing/testPhone';
import { en } from '../en';

async function showAppOnPhoneIn(...languageTags) {
  const locale = {
    languageTags: () => languageTags,
    timeZone: () => 'UTC',
    usesMetric: () => true,
    uses24HourClock: () => true,
  };
  await showApp(await startPhone({ device: { locale } }));
}

async function chooseGerman() {
  const phone = await startSignedInPhone();
  phone.world.set({ airplaneMode: true });
  await showApp(phone);
  await press('Settings');
  await press(/^Language/);
  await press('Deutsch', 'radio');
}

test.each(LANGUAGES)(
  '%s has every key, placeholder and plural form',
  language => {
    expect(outlineOf(resources[language].translation)).toEqual(
      outlineRequiredOf(language, en)
    );
  }
);

test("the app starts in the first of the phone's languages that it speaks", async () => {
  await showAppOnPhoneIn('it-CH', 'de-CH', 'en-GB');
  expect(await screen.findByText('Code senden')).toBeOnTheScreen();
});

test("the app starts in English when it speaks none of the phone's languages", async () => {
  await showAppOnPhoneIn('ja-JP');
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

test('choosing a language rewords the screen at once', async () => {
  await chooseGerman();
  expect(await screen.findByText('Schutzzonen')).toBeOnTheScreen();
});

test('choosing a language rewords the screens underneath', async () => {
  await chooseGerman();
  await press('Zurück');
  expect(await screen.findByText('Solofahrt starten')).toBeOnTheScreen();
});

test.each([
  [0, '0 membre'],
  [2, '2 membres'],
  [1_000_000, '1000000 de membres'],
])('French counts %i as "%s"', (count, text) => {
  expect(createI18n('fr').t('groups.memberCount', { count })).toBe(text);
});
