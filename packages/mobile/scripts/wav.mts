// Wraps samples in a 16-bit mono WAV file.

export function toWav(
  samples: Int16Array<ArrayBuffer>,
  samplesPerSecond: number
): Blob {
  return new Blob(
    [
      'RIFF',
      Uint32Array.of(36 + samples.byteLength),
      'WAVEfmt ',
      Uint32Array.of(16),
      Uint16Array.of(1, 1),
      Uint32Array.of(samplesPerSecond, 2 * samplesPerSecond),
      Uint16Array.of(2, 16),
      'data',
      Uint32Array.of(samples.byteLength),
      samples,
    ],
    { type: 'audio/wav' }
  );
}
