// The choice between my routes, my groups' and the community's.

import type { RouteListQuery } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Segmented, { type ChoiceProps } from '../../controls/Segmented';

export type RouteScope = RouteListQuery['scope'];

export default function ScopeSwitch(
  choice: Omit<ChoiceProps<RouteScope>, 'options'>
): ReactElement {
  const { t } = useTranslation();
  return (
    <Segmented
      {...choice}
      options={[
        { value: 'mine', label: t('routes.scopes.mine') },
        { value: 'groups', label: t('common.tabs.groups') },
        { value: 'community', label: t('routes.scopes.community') },
      ]}
    />
  );
}
