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
import RadioChips from '../../controls/RadioChips';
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

  function choose(changes: Partial<LoopOptions>): void {
    onChange(changes);
    close();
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
              <RadioChips
                options={loopLengthsM(format.units).map(value => ({
                  value,
                  label: format.wholeDistance(value),
                }))}
                value={distanceM}
                onChange={value => choose({ distanceM: value })}
              />
            </View>
          )}
          {asking === 'hills' && (
            <View role="radiogroup" style={styles.chips}>
              <RadioChips
                options={HILLS.map(value => ({
                  value,
                  label: t(`loops.hills.${value}`),
                }))}
                value={hills}
                onChange={value => choose({ hills: value })}
              />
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
