// A zip file as a stream. The next entry is read while one is compressed, so
// only two are in memory at a time.

import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

const WORTH_COMPRESSING = /\.(json|gpx|wav)$/;

type Content = string | Buffer | Readable;

export interface ZipEntry {
  name: string;
  read(): Promise<Content>;
}

export function streamZip(entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);

  let next: Promise<Content> | undefined;
  entries.forEach(({ name, read }, index) => {
    const compress = WORTH_COMPRESSING.test(name);
    zip.addReadStreamLazy(name, { compress }, done => {
      (next ?? read()).then(data => done(null, Readable.from(data)), fail);
      next = entries[index + 1]?.read();
      next?.catch(fail);
    });
  });
  zip.end();
  return output;
}
