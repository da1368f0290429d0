// Turns one command into its HTTP call.

import { definitionOf, type Command } from '../../commands';
import type { KeptFile } from '../../commands/definition';
import type { Files } from '../../device/files';
import type { Core } from '../../services/core';
import { readBatch } from '../sampleFiles';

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
  const { body, file, samplesFile, ...call } =
    definitionOf(command).request(command);
  if (samplesFile) {
    const samples = await readBatch(files, samplesFile);
    return http.request({ ...call, data: { samples } });
  }
  const data = file ? await formOf(files, file, body) : body;
  return http.request({ ...call, data });
}
