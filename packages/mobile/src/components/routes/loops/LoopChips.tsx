// What the rider asks of a loop, as pills that each open their choices.

import { HILLS } from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loopLengthsM, type LoopOptions } from '../../../helpers/routes/loops';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import Button from '../../controls/Button';
import Chip from '../../controls/Chip';
import ChipRow from '../../controls/ChipRow';
import DateTimeFields from '../../forms/DateTimeFields';
import Sheet from '../../layout/Sheet';

interface LoopChipsProps {
  options: LoopOptions;
  onChange(changes: Partial<LoopOptions>): void;
}

export default function LoopChips({
  options,
  onChange,
}: LoopChipsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState<'length' | 'hills' | 'start'>();
  const { distanceM, hills, startsAt, withStop } = options;
  const close = (): void => setAsking(undefined);

  function choice<Name extends keyof LoopOptions>(
    name: Name,
    value: LoopOptions[Name],
    label: string
  ): ReactElement {
    return (
      <Chip
        key={label}
        role="radio"
        aria-checked={value === options[name]}
        isDark={value === options[name]}
        label={label}
        onPress={() => {
          onChange({ [name]: value });
          close();
        }}
      />
    );
  }

  return (
    <>
      <ChipRow>
        <Chip
          isDark
          label={format.wholeDistance(distanceM)}
          onPress={() => setAsking('length')}
        />
        <Chip
          label={t(`loops.hills.${hills}`)}
          onPress={() => setAsking('hills')}
        />
        <Chip
          label={`${format.shortWeekday(startsAt)} ${format.time(startsAt)}`}
          onPress={() => setAsking('start')}
        />
        <Chip
          label={t(withStop ? 'loops.withStop' : 'loops.withoutStop')}
          onPress={() => onChange({ withStop: !withStop })}
        />
      </ChipRow>
      {asking && (
        <Sheet title={t(`loops.ask.${asking}`)} onClose={close}>
          {asking === 'length' && (
            <View role="radiogroup" style={styles.chips}>
              {loopLengthsM(format.units).map(lengthM =>
                choice('distanceM', lengthM, format.wholeDistance(lengthM))
              )}
            </View>
          )}
          {asking === 'hills' && (
            <View role="radiogroup" style={styles.chips}>
              {HILLS.map(value =>
                choice('hills', value, t(`loops.hills.${value}`))
              )}
            </View>
          )}
          {asking === 'start' && (
            <>
              <DateTimeFields
                value={startsAt}
                onChange={next => onChange({ startsAt: next })}
              />
              <Button label={t('common.done')} onPress={close} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
});
