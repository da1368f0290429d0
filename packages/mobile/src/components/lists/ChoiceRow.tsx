// A row that can be chosen, alone (`radio`) or with others (`checkbox`).

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import Icon from '../basics/Icon';
import Row, { type RowProps } from './Row';

interface ChoiceRowProps extends Pick<
  RowProps,
  'title' | 'detail' | 'glyph' | 'leading'
> {
  role?: 'radio' | 'checkbox';
  chosen: boolean;
  onPress(): void;
}

export default function ChoiceRow({
  role = 'radio',
  chosen,
  ...row
}: ChoiceRowProps): ReactElement {
  return (
    <Row
      {...row}
      role={role}
      aria-checked={chosen}
      trailing={
        <Icon
          glyph={chosen ? CircleCheck : Circle}
          color={chosen ? 'accent' : 'quiet'}
          size={24}
        />
      }
    />
  );
}
