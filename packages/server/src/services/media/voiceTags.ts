// Blanks the tags of a recording, which can say where it was made. They become
// padding of the same length, so that every offset in the file stays right.

const HEADER_BYTES = 8;
const RIFF_HEADER_BYTES = 12;
/** A recording has dozens of boxes or chunks, and some thousands if fragmented. */
const MAX_PARTS = 20_000;

const BOXES_OF_BOXES = [
  'moov',
  'trak',
  'tref',
  'mdia',
  'minf',
  'stbl',
  'moof',
  'traf',
];
const BOXES_OF_TAGS = ['udta', 'meta', 'ilst', '<id>', 'uuid', 'free', 'skip'];
const CHUNKS_OF_SOUND = ['fmt ', 'fact', 'data'];

function refuseIfTooMany(parts: number): void {
  if (parts > MAX_PARTS) throw new RangeError('The file has too many parts.');
}

/** A size of 1 means that 64 bits follow, and 0 the rest of the file. */
function boxSizeAt(file: Buffer, start: number): number {
  const size = file.readUInt32BE(start);
  if (size === 1) return Number(file.readBigUInt64BE(start + HEADER_BYTES));
  return size || file.length - start;
}

/** Throws if the boxes cannot be followed, or are too many. */
export function blankMpeg4Tags(file: Buffer): void {
  let start = 0;
  for (let parts = 1; start + HEADER_BYTES <= file.length; parts++) {
    refuseIfTooMany(parts);
    const name = file.toString('latin1', start + 4, start + HEADER_BYTES);
    const size = boxSizeAt(file, start);
    if (size < HEADER_BYTES) throw new RangeError('A box has no room.');
    if (BOXES_OF_TAGS.includes(name)) {
      file.fill(0, start, start + size);
      file.writeUInt32BE(size, start);
      file.write('free', start + 4);
    }
    start += BOXES_OF_BOXES.includes(name) ? HEADER_BYTES : size;
  }
}

/** Throws if a tag runs past the end of the file, or the chunks are too many. */
export function blankWavTags(file: Buffer): void {
  let start = RIFF_HEADER_BYTES;
  for (let parts = 1; start + HEADER_BYTES <= file.length; parts++) {
    refuseIfTooMany(parts);
    const name = file.toString('latin1', start, start + 4);
    const end = start + HEADER_BYTES + file.readUInt32LE(start + 4);
    if (!CHUNKS_OF_SOUND.includes(name)) {
      file.write('JUNK', start);
      file.fill(0, start + HEADER_BYTES, end);
    }
    start = end + (end % 2);
  }
}
