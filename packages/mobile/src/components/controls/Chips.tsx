// A choice between many options, as a row of pills that scrolls sideways.

import type { ReactElement } from 'react';
import ChipRow from './ChipRow';
import RadioChips from './RadioChips';
import type { ChoiceProps } from './Segmented';

export default function Chips<Value extends string>(
  choice: ChoiceProps<Value>
): ReactElement {
  return (
    <ChipRow role="radiogroup">
      <RadioChips {...choice} />
    </ChipRow>
  );
}
