// Turns one outbox entry into its HTTP call.

import { MINUTE_MS } from '@softpedal/shared';
import type { Core } from '../runtime/createCore';
import type { OutboxEntry } from '../store/outbox';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export async function deliver(
  { device, http }: Core,
  { method, url, body, file }: OutboxEntry
): Promise<unknown> {
  if (!file) return http.request({ method, url, data: body });

  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    if (value !== undefined) form.append(name, String(value));
  }
  await device.files.attach(form, file.name, file.mimeType);
  return http.request({ method, url, data: form, timeout: UPLOAD_TIMEOUT_MS });
}
