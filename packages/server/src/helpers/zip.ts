// A zip file as a stream. Each entry is read when its turn comes, so only one
// is in memory at a time.

import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

const WORTH_COMPRESSING = /\.(json|gpx|wav)$/;

export interface ZipEntry {
  name: string;
  read(): Promise<string | Buffer | Readable>;
}

export function streamZip(entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);

  for (const { name, read } of entries) {
    const compress = WORTH_COMPRESSING.test(name);
    zip.addReadStreamLazy(name, { compress }, done =>
      read().then(data => done(null, Readable.from(data)), fail)
    );
  }
  zip.end();
  return output;
}
