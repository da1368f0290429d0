// The words of a turn, for the screen and for the voice.

import type { Turn } from '@softpedal/shared';
import type { TFunction } from 'i18next';

type TurnWords = Omit<Turn, 'alongM'>;

export function midSentence(cue: string): string {
  return cue.charAt(0).toLowerCase() + cue.slice(1);
}

/** "Turn left onto Mill Lane", or "Turn left" where the road has no name. */
function turnText(
  t: TFunction,
  { manoeuvre, roadName, staysOn, exit, stop }: TurnWords
): string {
  const cue = manoeuvre === 'roundabout' && exit ? 'roundaboutExit' : manoeuvre;
  if (staysOn && roadName)
    return t('routes.stayOn', {
      cue: t(`routes.cues.${manoeuvre}`),
      road: roadName,
    });
  const name = stop ? stop.name : roadName;
  const wording = name ? 'cuesOnto' : 'cues';
  return t(`routes.${wording}.${cue}`, { replace: { road: name, name, exit } });
}

/** Two turns close together are one sentence, which names the second's road. */
export function cueText(
  t: TFunction,
  { followedBy, ...turn }: TurnWords & { followedBy?: TurnWords }
): string {
  if (!followedBy) return turnText(t, turn);
  const second = turnText(t, followedBy);
  return t('routes.twoCues', {
    first: turnText(t, { ...turn, roadName: null }),
    second: midSentence(second),
  });
}
