// The choice between private and public, for a route or a group.

import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ChoiceRow from './ChoiceRow';

const CHOICES = [
  { visibility: 'private', glyph: Lock },
  { visibility: 'public', glyph: Globe },
] as const;

type Visibility = (typeof CHOICES)[number]['visibility'];

interface VisibilityRowsProps {
  value: Visibility;
  wordsFor(visibility: Visibility): { title: string; detail: string };
  onChange(visibility: Visibility): void;
}

export default function VisibilityRows({
  value,
  wordsFor,
  onChange,
}: VisibilityRowsProps): ReactElement {
  return (
    <View role="radiogroup">
      {CHOICES.map(({ visibility, glyph }) => (
        <ChoiceRow
          key={visibility}
          {...wordsFor(visibility)}
          glyph={glyph}
          chosen={visibility === value}
          onPress={() => onChange(visibility)}
        />
      ))}
    </View>
  );
}
