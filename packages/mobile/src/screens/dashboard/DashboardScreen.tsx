// A ride as it happens, for someone who rides it or only watches.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Dashboard from '../../components/dashboard/Dashboard';
import LoadedScreen from '../../components/layout/LoadedScreen';
import FinishInSosSheet from '../../components/sos/FinishInSosSheet';
import { useRuntime } from '../../context/RuntimeContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/dialogs/useConfirm';
import { useLeave } from '../../hooks/useLeave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { useGetRideQuery } from '../../services/rides/rides';
import { dashboardHidden, dashboardShown } from '../../store/riding/live';
import { selectRecordedRideId } from '../../store/riding/recording';
import { selectMySos } from '../../store/safety/safety';

export default function DashboardScreen({
  route,
}: ScreenProps<'Dashboard'>): ReactElement {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const leave = useLeave();
  const ride = useGetRideQuery(rideId);
  const isRecording = useAppSelector(
    state => selectRecordedRideId(state) === rideId
  );
  const [isFinishing, setIsFinishing] = useState(false);
  const sos = useAppSelector(selectMySos);
  const [isAskingInSos, setIsAskingInSos] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(dashboardShown(rideId));
      return () => void dispatch(dashboardHidden(rideId));
    }, [dispatch, rideId])
  );

  async function finish(): Promise<void> {
    setIsAskingInSos(false);
    setIsFinishing(true);
    if (await attempt(recorder.finish()))
      leave({ name: 'RideSummary', params: { rideId } });
    else setIsFinishing(false);
  }

  async function askToFinish(): Promise<void> {
    if (sos?.rideId === rideId) return setIsAskingInSos(true);
    const isSure = await confirm({
      title: t('dashboard.finish.title'),
      message: t('dashboard.finish.message'),
      confirmLabel: t('dashboard.actions.finish'),
      destructive: false,
    });
    if (isSure) await finish();
  }

  // A recording needs nothing from the server, which may not know the ride yet.
  const isRiding = isRecording || isFinishing;
  const dashboard = (
    <>
      <Dashboard
        key={rideId}
        rideId={rideId}
        isRiding={isRiding}
        onFinish={askToFinish}
      />
      {sos && isAskingInSos && (
        <FinishInSosSheet
          sos={sos}
          onFinish={finish}
          onClose={() => setIsAskingInSos(false)}
        />
      )}
    </>
  );
  if (isRiding) return dashboard;
  return <LoadedScreen query={ride}>{() => dashboard}</LoadedScreen>;
}
