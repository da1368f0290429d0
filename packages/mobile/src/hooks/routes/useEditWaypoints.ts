// Makes one change to the draft's waypoints, which Undo can take back.

import { LIMITS, type Waypoint } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { traceWaypoints } from '../../helpers/routes/waypoints';
import {
  selectDraft,
  selectImportedLine,
  waypointsChanged,
} from '../../store/routeDraft';
import { useConfirm } from '../dialogs/useConfirm';
import { useToast } from '../useToast';

export type WaypointEdit = (before: Waypoint[]) => Waypoint[];

/** An imported line has no waypoints, and gets some only if the rider agrees. */
export function useEditWaypoints(): (edit: WaypointEdit) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const confirm = useConfirm();
  const toast = useToast();

  const mayReshape = (): Promise<boolean> =>
    confirm({
      title: t('routes.builder.reshapeTitle'),
      message: t('routes.builder.reshapeMessage'),
      confirmLabel: t('routes.builder.reshape'),
      destructive: false,
    });

  return async edit => {
    const state = store.getState();
    const imported = selectImportedLine(state);
    if (imported && !(await mayReshape())) return false;

    const waypoints = edit(
      imported ? traceWaypoints(imported) : selectDraft(state).waypoints
    );
    if (waypoints.length > LIMITS.waypoints) {
      toast(t('routes.builder.full', { most: LIMITS.waypoints }));
      return false;
    }
    store.dispatch(waypointsChanged(waypoints));
    return true;
  };
}
