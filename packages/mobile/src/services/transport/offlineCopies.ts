// The last answer to a request, kept for when there is no signal. A copy is a
// convenience, so one that cannot be written or read is simply not there.

import type { Device } from '../../device';
import { STORAGE_VERSION } from '../../store/kept';
import { upgradeCopy } from '../../store/version1/copies';

export const COPIES_FOLDER = 'copies';

type Disk = Pick<Device, 'files' | 'log'>;

const fileOf = (name: string): string => `${COPIES_FOLDER}/${name}.json`;

export async function keepCopy(
  { files, log }: Disk,
  name: string,
  answer: unknown
): Promise<void> {
  const text = JSON.stringify({ storageVersion: STORAGE_VERSION, answer });
  await files.write(fileOf(name), text).catch(log.errorIn('keep a copy'));
}

export async function readCopy(
  { files, log }: Disk,
  name: string
): Promise<unknown> {
  try {
    const text = await files.read(fileOf(name));
    if (text === null) return null;
    const copy = JSON.parse(text);
    // Version 1 kept the bare answer.
    return copy.storageVersion ? copy.answer : upgradeCopy(name, copy);
  } catch (error) {
    log.error('read a copy', error);
    return null;
  }
}

export async function forgetCopy(
  { files, log }: Disk,
  name: string
): Promise<void> {
  await files.remove(fileOf(name)).catch(log.errorIn('forget a copy'));
}
