// One pill for each option, the chosen one dark. Its parent is the radio group.

import type { ReactElement } from 'react';
import Chip from './Chip';
import type { ChoiceProps } from './Segmented';

export default function RadioChips<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement[] {
  return options.map(option => (
    <Chip
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      isDark={option.value === value}
      label={option.label}
      onPress={() => onChange(option.value)}
    />
  ));
}
