// Writes a recording's samples to disk, keeps its totals, and hands each batch
// to the outbox.

import {
  addToTotals,
  isCarriedNow,
  LIMITS,
  NEW_RUNNING_TOTALS,
  totalsSoFar,
  UPLOAD_EVERY_MS,
  type Sample,
} from '@softpedal/shared';
import { createSerialQueue } from '../helpers/async/serialQueue';
import type { Client } from '../outbox/client';
import { selectHoldsPositions } from '../outbox/positionHold';
import { appendSample, batchFile } from '../outbox/sampleFiles';
import { selectIsOffline } from '../store/connection';
import { selectHasWaitingSamples } from '../store/outbox';
import { readingsChanged } from '../store/riding/readings';
import { batchClosed } from '../store/riding/recording';
import { toastShown } from '../store/toast';

export interface SampleLog {
  append(sample: Sample): void;
  /** Brings the next upload forward. */
  uploadSoon(): void;
  uploadIfDue(): void;
  /** Resolves once the outbox has every sample. */
  handOver(): Promise<void>;
}

/** `batches` is what the recording's files hold so far, the open one last. */
export function openSampleLog(
  { device: { clock, files, log }, flush, i18n, outbox, store }: Client,
  rideId: string,
  batches: Sample[][]
): SampleLog {
  const inTurn = createSerialQueue();
  const unwritten: Sample[] = [];
  let batch = { number: batches.length - 1, size: batches.at(-1)?.length ?? 0 };
  let running = NEW_RUNNING_TOTALS;
  let uploadedAt = batch.size > 0 ? -Infinity : clock.now();

  function count(samples: Sample[]): void {
    for (const sample of samples)
      running = addToTotals(running, sample, clock.now());
    store.dispatch(
      readingsChanged({
        totals: totalsSoFar(running),
        carried: isCarriedNow(running),
      })
    );
  }

  // The entry is saved first. A kill in between sends a batch twice, not never.
  async function closeBatch(): Promise<void> {
    if (batch.size === 0) return;
    const file = batchFile(rideId, batch.number);
    await outbox.add({ type: 'uploadSamples', rideId, batch: { file } });
    batch = { number: batch.number + 1, size: 0 };
    store.dispatch(batchClosed());
    await flush();
  }

  /** What a full disk refuses stays in memory until there is room. */
  async function write(): Promise<void> {
    while (unwritten[0]) {
      if (batch.size >= LIMITS.samplesPerCall) await closeBatch();
      await appendSample(files, batchFile(rideId, batch.number), unwritten[0]);
      unwritten.shift();
      batch.size += 1;
    }
  }

  function warnOfFullDisk(error: unknown): void {
    log.error('write a sample', error);
    store.dispatch(toastShown(i18n.t('recording.storageFull')));
  }

  /** What the disk still refuses goes to the server from memory. */
  async function handOver(): Promise<void> {
    await write().catch(warnOfFullDisk);
    await closeBatch();
    while (unwritten.length > 0) {
      const samples = unwritten.splice(0, LIMITS.samplesPerCall);
      await outbox.add({ type: 'uploadSamples', rideId, batch: { samples } });
    }
  }

  function uploadIfDue(): void {
    const state = store.getState();
    const everyMs =
      selectIsOffline(state) || selectHoldsPositions(state)
        ? UPLOAD_EVERY_MS.notStreaming
        : UPLOAD_EVERY_MS.streaming;
    if (clock.now() - uploadedAt < everyMs) return;
    // With no signal the open batch fills up, and the outbox stays small.
    if (selectHasWaitingSamples(state, rideId)) return;
    uploadedAt = clock.now();
    inTurn(closeBatch).catch(log.errorIn('queue samples'));
  }

  count(batches.flat());

  return {
    uploadIfDue,
    append(sample) {
      count([sample]);
      unwritten.push(sample);
      inTurn(write).catch(warnOfFullDisk);
    },
    uploadSoon() {
      uploadedAt = -Infinity;
      uploadIfDue();
    },
    handOver: () => inTurn(handOver),
  };
}
