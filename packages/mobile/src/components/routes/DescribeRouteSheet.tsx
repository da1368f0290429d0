// Renames a saved route or changes who may find it. Its line is not planned again,
// so this works where the map no longer reaches.

import { decodeLine, type Route } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useZoneWarning } from '../../hooks/safety/useZoneWarning';
import { useAttempt } from '../../hooks/useAttempt';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useChangeRouteMutation } from '../../services/routes/routes';
import {
  draftDescribed,
  selectDraft,
  type RouteDescription,
} from '../../store/routeDraft';
import Sheet from '../layout/Sheet';
import RouteForm from './RouteForm';

interface DescribeRouteSheetProps {
  route: Route;
  onClose(): void;
}

export default function DescribeRouteSheet({
  route: { id, name, visibility, group, polyline, waypoints },
  onClose,
}: DescribeRouteSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isInBuilder = useAppSelector(selectDraft).id === id;
  const attempt = useAttempt();
  const mayShow = useZoneWarning();
  const [changeRoute] = useChangeRouteMutation();

  async function save(description: RouteDescription): Promise<void> {
    Keyboard.dismiss();
    const isShared = description.visibility !== 'private';
    if (isShared && !(await mayShow(decodeLine(polyline), waypoints))) return;
    if (!(await attempt(changeRoute({ id, ...description }).unwrap()))) return;
    if (isInBuilder) dispatch(draftDescribed(description));
    onClose();
  }

  return (
    <Sheet title={t('routes.page.describe')} onClose={onClose}>
      <RouteForm
        initial={{ name, visibility, groupId: group?.id }}
        onSave={save}
      />
    </Sheet>
  );
}
