// Turns one command into its HTTP call.

import { MINUTE_MS } from '@softpedal/shared';
import { definitionOf, type Command } from '../../commands';
import type { KeptFile } from '../../commands/definition';
import type { Files } from '../../device/files';
import type { Core } from '../../services/core';
import { readBatch } from '../sampleFiles';

const SAMPLES_TIMEOUT_MS = MINUTE_MS;
const MEDIA_TIMEOUT_MS = 5 * MINUTE_MS;

async function formOf(
  files: Files,
  { name, mimeType }: KeptFile,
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
  command: Command
): Promise<unknown> {
  const { method, url, body, file, samplesFile } =
    definitionOf(command).request(command);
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
