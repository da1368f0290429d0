// Whose a route is, or who may see my own, and how many have ridden it.

import type { Route, RouteSummary } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../helpers/facts';
import { useMe } from '../useMe';

export function useRouteByline(): (
  route: RouteSummary & Partial<Route>
) => string {
  const { t } = useTranslation();
  const me = useMe();
  return ({ owner, ownerId, visibility, group, deleted, riderCount }) =>
    joinFacts([
      ownerId === me.id
        ? visibility !== 'group' &&
          !deleted &&
          t(`routes.visibility.${visibility}`)
        : owner && t('routes.by', { name: owner.displayName }),
      !deleted && group?.name,
      riderCount > 0 && t('routes.riders', { count: riderCount }),
    ]);
}
