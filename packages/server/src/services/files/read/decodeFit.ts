// Decodes a FIT file, also the recording of a device that died before closing it.

import FitParser, { type ParsedFit } from 'fit-file-parser';
import { ApiError } from '../../../helpers/errors';

/** Where the header gives its own size, and that of the messages after it. */
const SIZE_AT = { header: 0, messages: 4 };
const CHECKSUM_BYTES = 2;

const checking = new FitParser({ force: false, speedUnit: 'km/h' });
/** It needs no checksum, and takes a last message that is cut short. */
const forgiving = new FitParser({ force: true, speedUnit: 'km/h' });

export function isFit(file: Buffer): boolean {
  return file.toString('latin1', 8, 12) === '.FIT';
}

/**
 * A device puts the size right and adds the checksum when it closes the file.
 * One that holds less than its header says was cut short afterwards.
 */
function looksUnclosed(file: Buffer): boolean {
  const end =
    file.readUInt8(SIZE_AT.header) + file.readUInt32LE(SIZE_AT.messages);
  const next = end + CHECKSUM_BYTES;
  const isWhole = next === file.length || isFit(file.subarray(next));
  return end <= file.length && !isWhole;
}

/** The parser reads only as far as the header says. */
function withTrueSize(file: Buffer): Buffer<ArrayBuffer> {
  const copy = Buffer.from(file);
  const size = file.length - file.readUInt8(SIZE_AT.header);
  copy.writeUInt32LE(size, SIZE_AT.messages);
  return copy;
}

async function decodeOrRecover(
  file: Buffer<ArrayBuffer>
): Promise<ParsedFit[]> {
  try {
    return await checking.parseFilesAsync(file);
  } catch (error) {
    if (!looksUnclosed(file)) throw error;
    const [fit] = await forgiving.parseFilesAsync(withTrueSize(file));
    // A course, or a recording that has its closing message, was whole once.
    if (fit?.file_ids?.[0]?.type !== 'activity' || fit.activity) throw error;
    return [fit];
  }
}

/** Several FIT files may be chained in one. */
export function decodeFit(file: Buffer<ArrayBuffer>): Promise<ParsedFit[]> {
  return decodeOrRecover(file).catch((error: Error) => {
    throw new ApiError(
      'gpx_broken',
      `This FIT file is damaged: ${error.message}.`
    );
  });
}
