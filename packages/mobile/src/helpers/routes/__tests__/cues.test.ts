import { createI18n } from '../../../i18n';
import { cueText } from '../cues';

test("a turn cue is worded in the rider's language", () => {
  const step = { manoeuvre: 'roundabout', exit: 2, roadName: 'Dijkweg' };
  expect(cueText(createI18n('nl').t, step)).toBe(
    'Op de rotonde 2e afslag naar Dijkweg'
  );
});

test('a turn that keeps to the same road is not called a turn onto it', () => {
  const step = { manoeuvre: 'keepLeft', roadName: 'Mill Lane', staysOn: true };
  expect(cueText(createI18n('en').t, step)).toBe(
    'Keep left to stay on Mill Lane'
  );
});
