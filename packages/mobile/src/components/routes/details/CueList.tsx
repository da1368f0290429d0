// A route's turns in order. Pressing one shows where it is on the map.

import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { RouteStep } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePointAt } from '../../../context/RouteCursorContext';
import { CUE_GLYPHS } from '../../../helpers/routes/cueGlyphs';
import { cueText } from '../../../helpers/routes/cues';
import { markText } from '../../../helpers/routes/stops';
import { useFormat } from '../../../hooks/useFormat';
import GrowingList from '../../lists/GrowingList';
import Row from '../../lists/Row';

interface CueListProps {
  steps: RouteStep[];
}

export default function CueList({ steps }: CueListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pointAt = usePointAt();
  const sheet = useBottomSheet();

  function showOnMap({ alongM }: RouteStep): void {
    pointAt(alongM);
    sheet.collapse();
  }

  function whereText({ alongM, distanceM }: RouteStep): string {
    const mark = markText(t, format, alongM);
    const distance = format.distance(distanceM);
    return distanceM > 0
      ? t('routes.lists.thenRide', { mark, distance })
      : mark;
  }

  return (
    <GrowingList items={steps}>
      {(step, index) => (
        <Row
          key={index}
          glyph={CUE_GLYPHS[step.manoeuvre]}
          title={cueText(t, step)}
          detail={whereText(step)}
          onPress={() => showOnMap(step)}
        />
      )}
    </GrowingList>
  );
}
