// What can be done with a saved route, behind one floating button.

import type { Route } from '@softpedal/shared';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useShareFile } from '../../hooks/files/useShareFile';
import { useOpenBuilder } from '../../hooks/routes/useOpenBuilder';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useLeave } from '../../hooks/useLeave';
import { useMe } from '../../hooks/useMe';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useDeleteRouteMutation } from '../../services/routes/routes';
import { draftClosed, draftFrom, selectDraft } from '../../store/routeDraft';
import ReportMenu from '../reports/ReportMenu';
import DescribeRouteSheet from './DescribeRouteSheet';

interface RouteMenuProps {
  route: Route;
}

export default function RouteMenu({ route }: RouteMenuProps): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const openBuilder = useOpenBuilder();
  const shareFile = useShareFile();
  const [deleteRoute] = useDeleteRouteMutation();
  const isInBuilder = useAppSelector(selectDraft).id === route.id;
  const isMine = useMe().id === route.ownerId;
  const mayChange = isMine && !route.deleted;
  const [isDescribing, setIsDescribing] = useState(false);

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('routes.page.deleteTitle', { name: route.name }),
      message: t('routes.page.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isSure || !(await attempt(deleteRoute(route.id).unwrap()))) return;
    if (isInBuilder) dispatch(draftClosed());
    leave();
  }

  return (
    <>
      <ReportMenu
        target={!isMine && { kind: 'route', targetId: route.id }}
        look="floating"
        title={route.name}
        items={[
          mayChange && {
            label: t('routes.page.edit'),
            glyph: Pencil,
            onPress: () => openBuilder(draftFrom(route, route.id)),
          },
          mayChange && {
            label: t('routes.page.describe'),
            glyph: Tag,
            onPress: () => setIsDescribing(true),
          },
          {
            label: t('routes.page.copy'),
            glyph: Copy,
            onPress: () => openBuilder(draftFrom(route, uuid())),
          },
          {
            label: t('routes.page.export'),
            glyph: Share,
            onPress: () => shareFile(`/routes/${route.id}`, route.name, 'gpx'),
          },
          mayChange && {
            label: t('routes.page.delete'),
            glyph: Trash,
            destructive: true,
            onPress: remove,
          },
        ]}
      />
      {isDescribing && (
        <DescribeRouteSheet
          route={route}
          onClose={() => setIsDescribing(false)}
        />
      )}
    </>
  );
}
