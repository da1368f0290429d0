// The boxes of an MPEG-4 file that describe an AAC recording. It has no sound.

const SAMPLES_PER_SECOND = 48_000;

type Part = string | number | Buffer;

/** A number is written as 32 bits. */
function toBytes(part: Part): Buffer {
  if (typeof part !== 'number') return Buffer.from(part);
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(part);
  return bytes;
}

function box(name: string, ...parts: Part[]): Buffer {
  const content = Buffer.concat([name, ...parts].map(toBytes));
  return Buffer.concat([toBytes(4 + content.length), content]);
}

/** iOS writes the brand `M4A `, and Android `mp42`. */
export function aacBytes(seconds: number, brand = 'M4A ', place = ''): Buffer {
  const length = box(
    'mdhd',
    0,
    0,
    0,
    SAMPLES_PER_SECOND,
    seconds * SAMPLES_PER_SECOND,
    0
  );
  const handler = box('hdlr', 0, 0, 'soun', Buffer.alloc(13));
  const stereo16Bit = Buffer.of(0, 2, 0, 16);
  const codec = box(
    'mp4a',
    0,
    1,
    0,
    0,
    stereo16Bit,
    0,
    SAMPLES_PER_SECOND * 2 ** 16
  );
  const samples = box(
    'minf',
    box('stbl', box('stsd', 0, 1, codec), box('stsz', 0, 0, 0))
  );
  const track = box(
    'trak',
    box('tkhd', Buffer.alloc(84)),
    box('mdia', length, handler, samples)
  );
  return Buffer.concat([
    box('ftyp', brand, 0, 'isom'),
    box('mdat'),
    box('moov', track, box('udta', box('loci', place))),
  ]);
}
