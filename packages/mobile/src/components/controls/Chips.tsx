// A choice between many options, as a row of pills that scrolls sideways.

import type { ReactElement } from 'react';
import Chip from './Chip';
import ChipRow from './ChipRow';
import type { ChoiceProps } from './Segmented';

export default function Chips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup">
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isDark={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
