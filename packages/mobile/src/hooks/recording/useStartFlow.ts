// The way from Start to the dashboard: one tap, unless there is something to ask.

import { useNavigation } from '@react-navigation/native';
import type { RideSummary } from '@softpedal/shared';
import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { LocationPermission } from '../../device/location';
import { isFarAhead } from '../../helpers/rides/rides';
import type { SoloRoute } from '../../recording/beginRecording';
import { shouldOfferZone } from '../../recording/zoneOffer';
import { permissionsAsked } from '../../store/riding/recording';
import { selectZones } from '../../store/safety/safety';
import { useAttempt } from '../useAttempt';

/** In the order they are asked. */
export type StartQuestion = 'early' | 'permissions' | 'screenOn' | 'zone';

interface StartFlow {
  isRefused: boolean;
  isBusy: boolean;
  question: StartQuestion | null;
  /** Begins, or goes on past the question being asked. */
  proceed(): void;
  /** Goes on with a solo ride on this ride's route, in its place. */
  proceedSolo(): void;
  dismiss(): void;
}

type Step = () => Promise<StartQuestion | null>;

export function useStartFlow(
  ride?: RideSummary,
  soloRoute?: SoloRoute
): StartFlow {
  const { device, recorder, store } = useRuntime();
  const { clock, display, location, notifications } = device;
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [permission, setPermission] = useState<LocationPermission>();
  const [question, setQuestion] = useState<StartQuestion | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const goesSolo = useRef(false);

  // The rider may come back from Settings with another answer.
  useEffect(
    () =>
      display.watchVisible(
        isVisible => isVisible && location.permission().then(setPermission)
      ),
    [display, location]
  );

  const start: Step = async () => {
    const rideId = goesSolo.current
      ? await recorder.start(undefined, ride?.route ?? undefined)
      : await recorder.start(ride, soloRoute);
    navigation.navigate('Dashboard', { rideId }, { pop: true });
    return null;
  };

  const checkPlace: Step = async () => {
    if (goesSolo.current || ride?.visibility !== 'public') return start();
    const position = await location.current();
    const zones = selectZones(store.getState()) ?? [];
    return shouldOfferZone(ride, position, zones) ? 'zone' : start();
  };

  const checkAnswer: Step = async () => {
    const answer = await location.permission();
    setPermission(answer);
    if (answer === 'always') return checkPlace();
    return answer === 'whileInUse' ? 'screenOn' : null;
  };

  const prompt: Step = async () => {
    let answer = await location.requestWhileInUse();
    if (answer === 'whileInUse') answer = await location.requestAlways();
    if (answer === 'whileInUse' || answer === 'always') {
      await notifications.requestPermission();
      store.dispatch(permissionsAsked());
    }
    return checkAnswer();
  };

  const explain: Step = async () => {
    const answer = await location.permission();
    if (answer === 'undecided') return 'permissions';
    if (answer === 'refused' || store.getState().recording.hasAskedPermissions)
      return checkAnswer();
    const hasAll = answer === 'always' && (await notifications.isAllowed());
    return hasAll ? checkPlace() : 'permissions';
  };

  const checkTime: Step = async () => {
    goesSolo.current = false;
    return ride && isFarAhead(ride, clock.now()) ? 'early' : explain();
  };

  const stepAfter = {
    early: explain,
    permissions: prompt,
    screenOn: checkPlace,
    zone: start,
  };

  async function proceed(): Promise<void> {
    const step = question ? stepAfter[question] : checkTime;
    setQuestion(null);
    setIsBusy(true);
    await attempt(step().then(setQuestion));
    setIsBusy(false);
  }

  return {
    isRefused: permission === 'refused',
    isBusy,
    question,
    dismiss: () => setQuestion(null),
    proceed,
    proceedSolo() {
      goesSolo.current = true;
      return proceed();
    },
  };
}
