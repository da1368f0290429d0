// The last answer to a request, kept for when there is no signal. A copy is a
// convenience, so one that cannot be written or read is simply not there.

import type { Files } from '../device/files';

export const COPIES_FOLDER = 'copies';

const fileOf = (name: string): string => `${COPIES_FOLDER}/${name}.json`;

export async function keepCopy(
  files: Files,
  name: string,
  answer: unknown
): Promise<void> {
  await files.write(fileOf(name), JSON.stringify(answer)).catch(() => null);
}

export async function readCopy(files: Files, name: string): Promise<unknown> {
  try {
    return JSON.parse((await files.read(fileOf(name))) ?? 'null');
  } catch {
    return null;
  }
}

export function forgetCopy(files: Files, name: string): Promise<void> {
  return files.remove(fileOf(name));
}
