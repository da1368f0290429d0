// What the builder and a route's page both tell about a line.

import type { LatLng, Manoeuvre, RoutePlan } from '@softpedal/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Segmented from '../../controls/Segmented';
import Notice from '../../states/Notice';
import Elevation from '../elevation/Elevation';
import CueList from './CueList';
import RoadMixBar from './RoadMixBar';
import RouteFigures from './RouteFigures';
import RouteNotes from './RouteNotes';

interface RouteDetailsProps {
  plan: RoutePlan;
  belowFigures?: ReactNode;
  line: LatLng[];
  stops: ReactNode;
}

const LISTS = ['stops', 'turns'] as const;

/** Every line has these steps, wherever on earth it lies. */
const NOT_TURNS: Manoeuvre[] = ['start', 'stop', 'arrive'];

function isOffMap({ steps, stretches }: RoutePlan): boolean {
  return (
    !stretches?.length &&
    steps.every(step => NOT_TURNS.includes(step.manoeuvre) && !step.roadName)
  );
}

export default function RouteDetails({
  plan,
  belowFigures,
  line,
  stops,
}: RouteDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('stops');
  return (
    <>
      <RouteFigures route={plan} />
      <RoadMixBar hasLegend plan={plan} />
      {belowFigures}
      {plan.gainM !== null && (
        <Elevation line={line} heights={plan.elevations} />
      )}
      <RouteNotes notes={plan.notes} />
      {isOffMap(plan) && <Notice message={t('routes.lists.noTurns')} />}
      <Segmented<typeof list>
        options={LISTS.map(value => ({
          value,
          label: t(`routes.lists.${value}`),
        }))}
        value={list}
        onChange={setList}
      />
      {list === 'stops' ? stops : <CueList steps={plan.steps} />}
    </>
  );
}
