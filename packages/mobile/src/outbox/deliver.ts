// Turns one outbox entry into its HTTP call.

import { MINUTE_MS } from '@softpedal/shared';
import type { Files } from '../device/files';
import type { Core } from '../services/core';
import type { OutboxEntry } from '../store/outbox';
import { readBatch } from './sampleFiles';

const SAMPLES_TIMEOUT_MS = MINUTE_MS;
const MEDIA_TIMEOUT_MS = 5 * MINUTE_MS;

async function formOf(
  files: Files,
  { name, mimeType }: NonNullable<OutboxEntry['file']>,
  fields: object = {}
): Promise<FormData> {
  // A phone reports a missing file as a network error, which is tried for ever.
  if (!(await files.sizeBytes(name))) throw new Error(`${name} is missing.`);
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(field, String(value));
  }
  await files.attach(form, name, mimeType);
  return form;
}

export async function deliver(
  { device: { files }, http }: Core,
  { method, url, body, file, samplesFile }: OutboxEntry
): Promise<unknown> {
  if (samplesFile) {
    const data = { samples: await readBatch(files, samplesFile) };
    // Or the server answers each batch with the whole track.
    const headers = { Prefer: 'return=minimal' };
    return http.request({
      method,
      url,
      data,
      headers,
      timeout: SAMPLES_TIMEOUT_MS,
    });
  }
  if (file) {
    const data = await formOf(files, file, body);
    return http.request({ method, url, data, timeout: MEDIA_TIMEOUT_MS });
  }
  return http.request({ method, url, data: body });
}
