// A sheet of things to do with one record. It closes when one is chosen.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Glyph } from '../basics/Icon';
import type { Action } from '../controls/Button';
import Row from '../lists/Row';
import Sheet from './Sheet';

export interface MenuItem extends Action {
  glyph: Glyph;
  destructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  /** `false` stands for an item that does not apply. */
  items: (MenuItem | false)[];
  onClose(): void;
}

export default function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter(item => item !== false)
          .map(({ label, glyph, destructive, onPress }) => (
            <Row
              key={label}
              title={label}
              glyph={glyph}
              color={destructive ? 'danger' : 'text'}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
