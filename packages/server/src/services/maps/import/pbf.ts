// Reads and writes the protocol buffers that an .osm.pbf file is made of. The
// field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.

import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { deflateSync, inflate } from 'node:zlib';
import Pbf from 'pbf';

const HEADER = { type: 1, blobSize: 3 };
const BLOB = { raw: 1, rawSize: 2, zlib: 3 };
const LENGTH_BYTES = 4;

export interface FileBlock {
  type: string;
  content: Uint8Array;
}

export function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

/** Every value of a field that holds text, a message or packed numbers. */
export function fieldValues(bytes: Uint8Array, field: number): Uint8Array[] {
  const values: Uint8Array[] = [];
  new Pbf(bytes).readFields((number, _, reader) => {
    if (number === field) values.push(reader.readBytes());
  }, null);
  return values;
}

/** The message with each value of such a field replaced, and the rest copied. */
export function mapField(
  bytes: Uint8Array,
  field: number,
  replace: (value: Uint8Array) => Uint8Array
): Uint8Array {
  const parts: Uint8Array[] = [];
  let copiedTo = 0;
  new Pbf(bytes).readFields((number, _, reader) => {
    if (number !== field) return;
    const start = reader.pos;
    const value = reader.readBytes();
    const replaced = replace(value);
    if (replaced === value) return;
    parts.push(
      bytes.subarray(copiedTo, start),
      message(pbf => pbf.writeBytes(replaced))
    );
    copiedTo = reader.pos;
  }, null);
  if (parts.length === 0) return bytes;
  return Buffer.concat([...parts, bytes.subarray(copiedTo)]);
}

export function packNumbers(numbers: number[]): Uint8Array {
  return message(pbf => numbers.forEach(number => pbf.writeVarint(number)));
}

export function unpackNumbers(bytes: Uint8Array): number[] {
  const reader = new Pbf(bytes);
  const numbers: number[] = [];
  while (reader.pos < reader.length) numbers.push(reader.readVarint());
  return numbers;
}

/** Not compressed, since the copy is read at once and then deleted. */
export function encodeBlock({ type, content }: FileBlock): Buffer {
  const blob = message(pbf => {
    pbf.writeVarintField(BLOB.rawSize, content.length);
    pbf.writeBytesField(BLOB.zlib, deflateSync(content, { level: 0 }));
  });
  const header = message(pbf => {
    pbf.writeStringField(HEADER.type, type);
    pbf.writeVarintField(HEADER.blobSize, blob.length);
  });
  const headerLength = Buffer.alloc(LENGTH_BYTES);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** `stored` is the block as the file holds it. */
export async function* readBlocks(
  path: string
): AsyncGenerator<FileBlock & { stored: Buffer }> {
  const file = await open(path);
  async function read(size: number): Promise<Buffer> {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(size));
    return buffer.subarray(0, bytesRead);
  }
  try {
    for (;;) {
      const length = await read(LENGTH_BYTES);
      if (length.length === 0) return;
      const header = await read(length.readUInt32BE());
      let type = '';
      let blobSize = 0;
      new Pbf(header).readFields((number, _, reader) => {
        if (number === HEADER.type) type = reader.readString();
        if (number === HEADER.blobSize) blobSize = reader.readVarint();
      }, null);
      const blob = await read(blobSize);
      const content = Buffer.concat([
        ...fieldValues(blob, BLOB.raw),
        ...(await Promise.all(
          fieldValues(blob, BLOB.zlib).map(packed => promisify(inflate)(packed))
        )),
      ]);
      yield { type, content, stored: Buffer.concat([length, header, blob]) };
    }
  } finally {
    await file.close();
  }
}
