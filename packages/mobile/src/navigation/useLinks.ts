// Opens links and tapped notifications. One that needs an account waits until
// the rider has signed in.

import {
  CommonActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '../context/RuntimeContext';
import { useAppDispatch } from '../hooks/useStore';
import { sosOpened } from '../store/safety/sosAlerts';
import { destinationOf, type Destination } from './links';
import type { StackParams } from './types';

/** Gives the one that is waiting. */
export function useLinks(
  navigation: NavigationContainerRef<StackParams> | null,
  hasAccount: boolean
): Destination | null {
  const { links, log, network, notifications } = useDevice();
  const dispatch = useAppDispatch();
  const [waiting, setWaiting] = useState<Destination | null>(null);

  useEffect(() => {
    function open(link: string | null): void {
      const destination = link && destinationOf(link, network.serverUrl);
      if (destination) setWaiting(destination);
    }
    notifications
      .launchLink()
      .then(open)
      .catch(log.errorIn('open a notification'));
    const stops = [links.onLink(open), notifications.onTap(open)];
    return () => stops.forEach(stop => stop());
  }, [links, log, network, notifications]);

  useEffect(() => {
    if (!navigation || !waiting) return;
    if (!hasAccount && waiting.name !== 'SosView') return;
    const { name, params } = waiting;
    // A ride's notifications lead back to its dashboard, never to a second one.
    const pop = name === 'Dashboard';
    navigation.dispatch(CommonActions.navigate(name, params, { pop }));
    if (name === 'Dashboard') dispatch(sosOpened(params.rideId));
    setWaiting(null);
  }, [dispatch, hasAccount, navigation, waiting]);

  return waiting;
}
