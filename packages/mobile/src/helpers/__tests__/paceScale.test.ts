import { paceBandsField } from '@softpedal/shared';
import { paceScale } from '../paceScale';

const SOCIAL = { name: 'Social', minKmh: 20, maxKmh: 24 };

test('a slider moved back to its notch gives the saved speed exactly', () => {
  expect(paceScale([SOCIAL], 'mi').speedAt(15, 'maxKmh')).toBe(24);
});

test.each(['km', 'mi'] as const)(
  'every notch in %s reads back as itself',
  units => {
    const scale = paceScale([SOCIAL], units);
    for (let notch = 0; notch <= scale.lastNotch; notch++)
      expect(scale.notchOf(scale.speedAt(notch, 'minKmh'))).toBe(notch);
  }
);

test('two saved edges that show as one notch each keep their speed', () => {
  const scale = paceScale(
    [
      { ...SOCIAL, maxKmh: 25 },
      { name: 'Brisk', minKmh: 26, maxKmh: 30 },
    ],
    'mi'
  );
  expect([scale.speedAt(16, 'maxKmh'), scale.speedAt(16, 'minKmh')]).toEqual([
    25, 26,
  ]);
});

test('a band added in miles never overlaps one saved in km/h', () => {
  for (let maxKmh = 21; maxKmh <= 45; maxKmh++) {
    const saved = [{ ...SOCIAL, maxKmh }];
    const added = { name: 'Brisk', ...paceScale(saved, 'mi').nextBand(saved) };
    expect(paceBandsField.safeParse([...saved, added]).success).toBe(true);
  }
});

test('the sliders reach an unusually fast saved band', () => {
  expect(paceScale([{ ...SOCIAL, maxKmh: 70 }], 'km').lastNotch).toBe(70);
});
