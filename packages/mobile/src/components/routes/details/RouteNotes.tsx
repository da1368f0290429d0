// Warnings of gaps, ferries, steps, rough going and main roads: a line for each.

import type { RouteNote } from '@softpedal/shared';
import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Ship from 'lucide-react-native/icons/ship';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markText } from '../../../helpers/routes/stops';
import { useFormat } from '../../../hooks/useFormat';
import Notice from '../../states/Notice';

interface RouteNotesProps {
  notes: RouteNote[];
}

const KINDS = [
  { kind: 'gap', glyph: Unlink },
  { kind: 'ferry', glyph: Ship },
  { kind: 'steps', glyph: Footprints },
  { kind: 'unpaved', glyph: TriangleAlert },
  { kind: 'cobbles', glyph: TriangleAlert },
  { kind: 'mainRoad', glyph: CarFront },
] as const;

export default function RouteNotes({ notes }: RouteNotesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return KINDS.map(({ kind, glyph }) => {
    const stretches = notes.filter(note => note.kind === kind);
    const [first] = stretches;
    if (!first) return null;
    const totalM = stretches.reduce((sum, note) => sum + note.distanceM, 0);
    const message = t(`routes.notes.${kind}`, {
      count: stretches.length,
      mark: markText(t, format, first.alongM),
      distance: format.distance(totalM),
    });
    return <Notice key={kind} tone="warning" glyph={glyph} message={message} />;
  });
}
