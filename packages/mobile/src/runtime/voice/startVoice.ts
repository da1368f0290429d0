// Asks the announcer what to say for as long as a ride is recorded. A sleeping
// phone's timers are late, so each fix and socket frame asks too.

import {
  abandonCall,
  finishCall,
  guidanceOf,
  NEW_ANNOUNCER,
  nextCall,
  SECOND_MS,
  type Call,
  type Scene,
  type Unsubscribe,
} from '@softpedal/shared';
import type { Core } from '../../services/core';
import { selectRide } from '../../services/rides/liveRides';
import { selectSettings } from '../../store/account';
import { ridersHeard } from '../../store/frames';
import { selectFix } from '../../store/riding/readings';
import {
  selectIsPaused,
  selectRecordedRideId,
} from '../../store/riding/recording';
import type { RootState } from '../../store/reducer';
import { selectOpenedSosRiderIds } from '../../store/safety/sosAlerts';
import { selectSound, soundChanged } from '../../store/riding/sound';
import type { RideGuide } from '../live/startGuide';
import type { LiveRides } from '../live/startLiveRides';
import { playCall } from './playCall';

type Listener = Omit<Scene, 'guide' | 'guidance' | 'group'>;

function selectListener(state: RootState, rideId: string): Listener {
  return {
    voice: selectSound(state).isMuted ? 'off' : selectSettings(state).voice,
    isPaused: selectIsPaused(state),
    looksAfterGroup: Boolean(selectRide(state, rideId)?.myRole),
    openedSosIds: selectOpenedSosRiderIds(state, rideId),
  };
}

/** Start it after the other two, so that they take each fix and frame first. */
export function startVoice(
  core: Core,
  liveRides: LiveRides,
  rideGuide: RideGuide
): void {
  const { listen, store, watch } = core;
  const { clock, log, sound } = core.device;
  let announcer = NEW_ANNOUNCER;
  let stopTimer: Unsubscribe | null = null;

  async function make(call: Call, { voice }: Scene): Promise<void> {
    const result = await playCall(core, call, voice).catch(
      log.errorIn('announce')
    );
    if (announcer.speaking?.call !== call) return;
    // The microphone was open, so the next second tries again.
    if (result === 'stopped') {
      announcer = abandonCall(announcer);
      return;
    }
    announcer = finishCall(announcer);
    store.dispatch(soundChanged({ hasFailed: !result || result === 'failed' }));
    announce();
  }

  function announce(): void {
    const state = store.getState();
    const rideId = selectRecordedRideId(state);
    const group = liveRides.recordedGroup();
    if (!rideId || !group) return;
    const now = clock.now();
    const guide = rideGuide.current();
    const guidance = guidanceOf(guide, now);
    const scene = { ...selectListener(state, rideId), guide, guidance, group };
    const next = nextCall(announcer, scene, now);
    if (!next.call) return;
    if (announcer.speaking) sound.stopSpeaking();
    announcer = next.announcer;
    void make(next.call, scene);
  }

  function fallSilent(): void {
    if (announcer.speaking) sound.stopSpeaking();
    announcer = finishCall(announcer);
  }

  watch(selectRecordedRideId, rideId => {
    fallSilent();
    announcer = NEW_ANNOUNCER;
    stopTimer?.();
    stopTimer = rideId ? clock.every(SECOND_MS, announce) : null;
  });
  watch(
    state => selectSound(state).isMuted,
    isMuted => isMuted && fallSilent()
  );
  watch(selectFix, announce);
  listen({ actionCreator: ridersHeard, effect: announce });
}
