// One saved route in a list: its shape, its figures and whose it is.

import type { RouteSummary } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { figuresText } from '../../../helpers/routes/routes';
import { useRouteByline } from '../../../hooks/routes/useRouteByline';
import { useFormat } from '../../../hooks/useFormat';
import LineThumbnail from '../../basics/LineThumbnail';
import Row, { type RowProps } from '../../lists/Row';

interface RouteRowProps extends Omit<RowProps, 'title'> {
  route: RouteSummary;
}

export default function RouteRow({
  route,
  ...row
}: RouteRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bylineOf = useRouteByline();
  return (
    <Row
      {...row}
      title={route.name}
      detail={`${figuresText(t, format, route)}\n${bylineOf(route)}`}
      leading={<LineThumbnail lines={route.thumbnail} size={64} />}
    />
  );
}
