// A zone being made. The place it hides stays in this hook's memory: only the
// shifted circle is ever stored or sent.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  LIMITS,
  newZone,
  SECOND_MS,
  shiftZoneCentre,
  ZONE_RADIUS_M,
  type Circle,
  type LatLng,
  type NewZone,
} from '@softpedal/shared';
import { useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as uuid } from 'uuid';
import { useRuntime } from '../../context/RuntimeContext';
import { waitUntil } from '../../runtime/waitUntil';
import type { Core } from '../../services/core';
import { selectIsOffline } from '../../store/connection';
import type { RootState } from '../../store/reducer';
import { selectZones } from '../../store/safety/safety';
import { useLeaveGuard } from '../dialogs/useLeaveGuard';
import { useToast } from '../useToast';

const zoneForm = newZone.pick({ name: true });
const ARRIVAL_WAIT_MS = 3 * SECOND_MS;

type SaveOutcome = 'saved' | 'waiting' | 'refused';

interface Placement {
  id: string;
  place: LatLng;
  draws: [number, number];
}

export interface ZoneDraft {
  place: LatLng;
  circle: Circle;
  control: Control<{ name: string }>;
  resize(radiusM: number): void;
  save(): void;
  cancel(): void;
}

interface Drafting {
  draft: ZoneDraft | null;
  /** Begins a zone, or moves the one begun. */
  placeAt(place: LatLng): void;
}

function outcomeOf(state: RootState, zoneId: string): SaveOutcome {
  const isIt = ({ id }: NewZone): boolean => id === zoneId;
  if (state.safety.zones?.some(isIt)) return 'saved';
  return selectZones(state)?.some(isIt) ? 'waiting' : 'refused';
}

/** Until the server has the zone, others keep the rider's last position. */
async function waitForServer(core: Core, zoneId: string): Promise<SaveOutcome> {
  await waitUntil(
    core,
    ARRIVAL_WAIT_MS,
    state => outcomeOf(state, zoneId) !== 'waiting' || selectIsOffline(state)
  );
  return outcomeOf(core.store.getState(), zoneId);
}

/** With `isErrand`, saving goes back to the screen that asked for a zone. */
export function useZoneDraft(zoneCount: number, isErrand: boolean): Drafting {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const toast = useToast();
  const [placement, setPlacement] = useState<Placement | null>(null);
  const [radiusM, resize] = useState<number>(ZONE_RADIUS_M.usual);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(zoneForm),
  });
  const leave = useLeaveGuard(placement !== null);

  const circle = useMemo(
    () =>
      placement && {
        ...shiftZoneCentre(placement.place, radiusM, placement.draws),
        radiusM,
      },
    [placement, radiusM]
  );

  function placeAt(place: LatLng): void {
    if (placement) return setPlacement({ ...placement, place });
    if (zoneCount >= LIMITS.zones) return toast(t('errors.zone_limit'));
    reset({ name: zoneCount === 0 ? t('safety.zones.firstName') : '' });
    resize(ZONE_RADIUS_M.usual);
    setPlacement({ id: uuid(), place, draws: [Math.random(), Math.random()] });
  }

  function cancel(): void {
    Keyboard.dismiss();
    setPlacement(null);
  }

  if (!placement || !circle) return { draft: null, placeAt };
  const { id, place } = placement;
  const save = handleSubmit(async ({ name }) => {
    cancel();
    await runtime.outbox.add({
      type: 'addZone',
      zone: { id, name, ...circle },
    });
    if (isErrand) leave();
    const outcome = await waitForServer(runtime, id);
    // The list of zones tells of a refusal.
    if (outcome !== 'refused') toast(t(`safety.zones.${outcome}`, { name }));
  });
  return { placeAt, draft: { place, circle, control, resize, save, cancel } };
}
