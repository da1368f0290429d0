// The whole track in grey, under the part that a trim keeps.

import type { Sample } from '@softpedal/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MapCanvas from '../../map/MapCanvas';
import { asLines, endPins, outlinesOf } from '../trackDrawing';

interface TrimMapProps {
  samples: Sample[];
  first?: Sample;
  last?: Sample;
}

function between(points: Sample[], from?: Sample, to?: Sample): Sample[] {
  return from && to ? points.filter(({ t }) => t >= from.t && t <= to.t) : [];
}

/** Cuts the outline and not the samples, since this follows a finger. */
function cut(outline: Sample[], first?: Sample, last?: Sample): Sample[] {
  if (!first || !last || first.t >= last.t) return [];
  const kept = [first, ...between(outline, first, last), last];
  return between(kept, outline[0], outline.at(-1));
}

export default function TrimMap({
  samples,
  first,
  last,
}: TrimMapProps): ReactElement {
  const { t } = useTranslation();
  const outlines = useMemo(() => outlinesOf(samples), [samples]);
  const camera = useMemo(
    () => (outlines.length > 0 ? { fit: outlines.flat() } : null),
    [outlines]
  );
  const kept = outlines.map(outline => cut(outline, first, last));
  return (
    <MapCanvas
      camera={camera}
      lines={[...asLines(outlines, 'quiet'), ...asLines(kept, 'accent')]}
      pins={endPins(t, first, last)}
    />
  );
}
