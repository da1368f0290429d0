// The builder's choice between quiet roads and the direct way.

import { ROAD_CHOICES, type RoadChoice } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { roadsChosen, selectDraft } from '../../../store/routeDraft';
import Segmented from '../../controls/Segmented';

export default function RoadsSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { roads } = useAppSelector(selectDraft);
  return (
    <Segmented<RoadChoice>
      options={ROAD_CHOICES.map(value => ({
        value,
        label: t(`routes.roads.${value}`),
      }))}
      value={roads}
      onChange={chosen => dispatch(roadsChosen(chosen))}
    />
  );
}
