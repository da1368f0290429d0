// Asks before the rider gives up their place on a ride where their SOS is on.

import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { selectEverySos } from '../../store/safety/safety';
import { useConfirm } from '../dialogs/useConfirm';

export function useMayLeaveRide(): (rideId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const confirm = useConfirm();

  return async rideId => {
    const isInSos = selectEverySos(store.getState()).some(
      sos => sos.rideId === rideId && !sos.receipt?.offRide
    );
    if (!isInSos) return true;
    return confirm({
      title: t('safety.sos.stillOn'),
      message: t('safety.sos.leaveRide'),
      confirmLabel: t('safety.sos.leaveAnyway'),
    });
  };
}
