// Every open SOS, for the top of whichever screen is in front.

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsSignedIn } from '../../store/account';
import { selectSosAlerts } from '../../store/safety/sosAlerts';
import OthersSos from './OthersSos';
import SosPanel, { type SosPanelProps } from './SosPanel';

export default function SosBanners(props: SosPanelProps): ReactElement | null {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const alerts = useAppSelector(selectSosAlerts);
  if (!useIsFocused() || !isSignedIn) return null;
  return (
    <>
      <SosPanel {...props} />
      <OthersSos alerts={alerts} />
    </>
  );
}
