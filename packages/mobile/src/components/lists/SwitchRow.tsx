// A row that turns one thing on or off.

import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import Row, { type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'glyph'> {
  value: boolean;
  onChange(value: boolean): void;
}

export default function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <Row
      {...row}
      control={
        <Switch
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.handle, true: colors.accentFill }}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}
