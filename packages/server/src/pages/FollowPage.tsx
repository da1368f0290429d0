// What someone at home sees when they open a follow-me link.

import { SECOND_MS } from '@softpedal/shared';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { ReactElement } from 'react';
import { createFormat } from '../i18n/format';
import type { FollowView } from '../services/links/followView';
import type { Road } from '../services/places/roads';
import { usePage } from './PageContext';
import LivePage from './parts/LivePage';
import LivePosition from './parts/LivePosition';

const REFRESH_MS = 15 * SECOND_MS;
const NEARLY_BACK_M = 1000;

function Outlook({ view }: { view: FollowView }): ReactElement | null {
  const { t, language } = usePage();
  if (!view.outlook) return null;
  const { remainingM, backAt } = view.outlook;
  if (remainingM < NEARLY_BACK_M)
    return <p className="tile">{t('followPage.nearlyBack')}</p>;

  const format = createFormat(language, view);
  const rounded = roundToNearestMinutes(backAt, {
    nearestTo: 5,
    roundingMethod: 'ceil',
  });
  return (
    <section className="tile">
      <p className="figure">
        {t('followPage.backAt', { time: format.time(rounded) })}
      </p>
      <p className="quiet">
        {t('followPage.toGo', { distance: format.distance(remainingM) })}
      </p>
    </section>
  );
}

interface FollowPageProps {
  view: FollowView;
  roads: Road[];
}

export default function FollowPage({
  view,
  roads,
}: FollowPageProps): ReactElement {
  const { t } = usePage();
  const title = t(`followPage.title.${view.phase}`, {
    name: view.riderName || t('sosPage.unnamed'),
  });
  return (
    <LivePage title={title} everyMs={REFRESH_MS} headline={<h1>{title}</h1>}>
      <div id="outlook">
        {view.position ? (
          <Outlook view={view} />
        ) : (
          <p className="tile">
            {t(
              `followPage.noPosition.${view.phase === 'paused' ? 'out' : view.phase}`
            )}
          </p>
        )}
      </div>
      <LivePosition position={view.position} roads={roads} />
    </LivePage>
  );
}
