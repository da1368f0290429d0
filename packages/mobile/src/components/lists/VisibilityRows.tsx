// The choice between private and public, for a route or a group.

import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ChoiceRow from './ChoiceRow';

const CHOICES = [
  { visibility: 'private', glyph: Lock },
  { visibility: 'public', glyph: Globe },
] as const;

type Visibility = (typeof CHOICES)[number]['visibility'];

interface VisibilityRowsProps {
  /** Null while one of the further choices is chosen. */
  value: Visibility | null;
  wordsFor(visibility: Visibility): { title: string; detail: string };
  onChange(visibility: Visibility): void;
  /** Further choices. */
  children?: ReactNode;
}

export default function VisibilityRows({
  value,
  wordsFor,
  onChange,
  children,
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
      {children}
    </View>
  );
}
