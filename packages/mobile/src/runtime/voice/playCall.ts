// Makes one of the announcer's calls heard: as a tone, a sentence, or both.

import { isSpoken, type Call, type VoiceLevel } from '@softpedal/shared';
import type { SoundResult, Tone } from '../../device/sound';
import { callText } from '../../helpers/dashboard/callText';
import { shortName } from '../../helpers/names';
import type { Core } from '../../services/core';
import { selectRide } from '../../services/rides/liveRides';
import { selectUser } from '../../store/account';
import { selectRecordedRideId } from '../../store/riding/recording';
import { selectSound } from '../../store/riding/sound';

function toneOf({ kind }: Call): Tone | null {
  switch (kind) {
    case 'sos':
      return 'sos';
    case 'turn':
    case 'turnRound':
      return 'turn';
    case 'offRoute':
    case 'wrongWay':
    case 'noGps':
      return 'offRoute';
    case 'pointer':
    case 'detour':
    case 'reached':
    case 'backOnRoute':
    case 'stopAhead':
      return null;
    default:
      return 'groupNews';
  }
}

function say(
  { device, i18n, selectFormat, store }: Core,
  call: Call
): Promise<SoundResult> {
  const state = store.getState();
  const language = selectUser(state)?.language ?? 'en';
  const t = i18n.getFixedT(language);
  const rideId = selectRecordedRideId(state);
  const attendees = (rideId && selectRide(state, rideId)?.attendees) || [];

  function nameOf(id: string): string {
    const rider = attendees.find(({ userId }) => userId === id);
    if (!rider) return t('dashboard.unknownRider');
    return shortName(
      rider.displayName,
      attendees.map(one => one.displayName)
    );
  }

  const text = callText({ t, nameOf, format: selectFormat(state) }, call);
  return device.sound.speak(text, language);
}

export async function playCall(
  core: Core,
  call: Call,
  voice: VoiceLevel
): Promise<SoundResult> {
  const { isMuted } = selectSound(core.store.getState());
  const tone = isMuted && call.kind !== 'sos' ? null : toneOf(call);
  const playTone = async (): Promise<SoundResult> =>
    tone ? core.device.sound.playTone(tone) : 'played';

  if (!isSpoken(call, voice)) return playTone();
  if (tone !== 'turn') {
    // Both are asked for at once, so that `stopSpeaking` finds the sentence.
    const [, said] = await Promise.all([playTone(), say(core, call)]);
    return said;
  }
  // A turn has no time for a tone, unless the words do not come.
  const said = await say(core, call);
  if (said === 'noVoice' || said === 'failed') await playTone();
  return said;
}
