// A sheet for choosing a route from the library. It closes on a choice.

import type { RouteSummary } from '@softpedal/shared';
import Check from 'lucide-react-native/icons/check';
import RouteGlyph from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemsOf } from '../../../services/query';
import { useListRoutesInfiniteQuery } from '../../../services/routes/routes';
import Icon from '../../basics/Icon';
import Sheet from '../../layout/Sheet';
import NextPageButton from '../../lists/NextPageButton';
import EmptyState from '../../states/EmptyState';
import Loaded from '../../states/Loaded';
import RouteRow from './RouteRow';
import ScopeSwitch, { type RouteScope } from './ScopeSwitch';

interface RoutePickerSheetProps {
  chosenId?: string | null;
  onPick(route: RouteSummary): void;
  onClose(): void;
}

export default function RoutePickerSheet({
  chosenId,
  onPick,
  onClose,
}: RoutePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<RouteScope>('mine');
  const query = useListRoutesInfiniteQuery({ scope, sort: 'newest' });
  const routes = itemsOf(query);

  return (
    <Sheet title={t('routes.choose')} onClose={onClose}>
      <ScopeSwitch value={scope} onChange={setScope} />
      {routes.length === 0 && (
        <Loaded query={query}>
          {() => (
            <EmptyState
              glyph={RouteGlyph}
              title={t(`routes.empty.${scope}.title`)}
              message={t('planning.noRoutes')}
            />
          )}
        </Loaded>
      )}
      <View>
        {routes.map(route => (
          <RouteRow
            key={route.id}
            route={route}
            aria-selected={route.id === chosenId}
            trailing={
              route.id === chosenId && <Icon glyph={Check} color="accent" />
            }
            onPress={() => {
              onClose();
              onPick(route);
            }}
          />
        ))}
      </View>
      <NextPageButton query={query} label={t('routes.showMore')} />
    </Sheet>
  );
}
