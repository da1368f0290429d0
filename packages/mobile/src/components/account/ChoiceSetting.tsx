// A row of Settings that shows one choice, and opens a sheet with the others.

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '../basics/AppText';
import type { Glyph } from '../basics/Icon';
import Sheet from '../layout/Sheet';
import ChoiceRow from '../lists/ChoiceRow';
import Row from '../lists/Row';

interface ChoiceSettingProps<Value> {
  glyph: Glyph;
  title: string;
  intro?: string;
  options: { value: Value; label: string; meaning?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export default function ChoiceSetting<Value extends string>({
  glyph,
  title,
  intro,
  options,
  value,
  onChange,
}: ChoiceSettingProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen: Value): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Row
        chevron
        glyph={glyph}
        title={title}
        detail={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {intro !== undefined && <AppText color="quiet">{intro}</AppText>}
          <View role="radiogroup">
            {options.map(option => (
              <ChoiceRow
                key={option.value}
                title={option.label}
                detail={option.meaning}
                chosen={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
