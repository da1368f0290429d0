// A track on the map, with its hidden stretches in grey.

import { skipToken } from '@reduxjs/toolkit/query';
import {
  metresBetween,
  prepareRoute,
  visibleSamples,
  type Sample,
} from '@softpedal/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRouteQuery } from '../../services/routes/routes';
import MapCanvas from '../map/MapCanvas';
import { plannedStopPins } from '../map/plannedStopPins';
import { asLines, endPins, outlinesOf } from './trackDrawing';

const PASSED_WITHIN_M = 100;

interface TrackMapProps {
  samples: Sample[];
  /** Its planned stops are marked where the track passes them. */
  routeId?: string | null;
}

export default function TrackMap({
  samples,
  routeId,
}: TrackMapProps): ReactElement {
  const { t } = useTranslation();
  const route = useGetRouteQuery(routeId ?? skipToken).currentData;
  const { camera, lines } = useMemo(() => {
    const visible = visibleSamples(samples, []);
    const whole = visible.length < samples.length ? samples : [];
    return {
      camera: samples.length > 0 ? { fit: samples } : null,
      lines: [
        ...asLines(outlinesOf(whole), 'quiet'),
        ...asLines(outlinesOf(visible), 'accent'),
      ],
    };
  }, [samples]);
  const pins = useMemo(() => {
    const stops = route ? plannedStopPins(t, prepareRoute(route)) : [];
    const passed = stops.filter(({ position }) =>
      samples.some(sample => metresBetween(sample, position) < PASSED_WITHIN_M)
    );
    return [...passed, ...endPins(t, samples[0], samples.at(-1))];
  }, [route, samples, t]);

  return <MapCanvas camera={camera} lines={lines} pins={pins} />;
}
