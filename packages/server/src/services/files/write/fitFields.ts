// The numbers and the encodings that the FIT profile gives messages and fields.

import {
  FitBaseType,
  FitEncoder,
  type FitEncoderField,
} from 'fit-file-parser/encoder';

export const MESSAGES = {
  fileId: 0,
  lap: 19,
  record: 20,
  event: 21,
  course: 31,
  coursePoint: 32,
};
/** The same field in most messages. */
export const TIMESTAMP = 253;

const TEXT_BYTES = 48;
const SEMICIRCLES_PER_DEGREE = (2 ** 31 - 2) / 180;
const NO_HEIGHT = 0xffff;

/** Takes the field's number in its message, and its value. */
type Field<Value> = (number: number, value: Value) => FitEncoderField;

function field<Value>(
  baseType: FitBaseType,
  size: number,
  encode: (value: Value) => number | Uint8Array
): Field<Value> {
  return (number, value) => ({ number, size, baseType, value: encode(value) });
}

export const choice = field(FitBaseType.Enum, 1, Math.round);
export const count = field(FitBaseType.Uint16, 2, Math.round);
export const time = field(FitBaseType.Uint32, 4, (at: Date) =>
  FitEncoder.toFitTimestamp(at)
);
export const seconds = field(
  FitBaseType.Uint32,
  4,
  (value: number) => value * 1000
);
export const metres = field(FitBaseType.Uint32, 4, (value: number) =>
  Math.round(value * 100)
);
export const degrees = field(FitBaseType.Sint32, 4, (value: number) =>
  Math.round(value * SEMICIRCLES_PER_DEGREE)
);
export const height = field(FitBaseType.Uint16, 2, (ele?: number) =>
  ele === undefined ? NO_HEIGHT : Math.max(0, Math.round((ele + 500) * 5))
);
/** Of one size, so that a message is defined once. It always ends in a zero. */
export const text = field(FitBaseType.String, TEXT_BYTES, (value: string) => {
  const bytes = new Uint8Array(TEXT_BYTES);
  new TextEncoder().encodeInto(value, bytes.subarray(0, -1));
  return bytes;
});
