// Walks through an XML file for the reader of its format.

import { LIMITS } from '@softpedal/shared';
import { decodeBuffer } from 'encoding-sniffer';
import { SaxesParser } from 'saxes';
import { ApiError } from '../../../helpers/errors';
import { toName, type FileContents } from './contents';

/** As in a "Fish & Chips" that was typed into the file. XML forbids it. */
const BARE_AMPERSAND = /&(?!#?\w+;)/g;
/** XML allows this character anywhere, and no name holds it. */
const AMPERSAND_MARK = '\x7F';
const TIME_ZONE = /(Z|[+-]\d\d:?\d\d)$/i;

export type Refuse = (cause: string) => never;

/** Tags come without their namespace prefix. */
export interface XmlReader {
  contents: FileContents;
  open(tag: string, parent: string, attributes: Record<string, string>): void;
  close(tag: string, parent: string, text: string): void;
}

export function readNumber(text = ''): number {
  return text.trim() ? Number(text.replace(',', '.')) : NaN;
}

/** Both formats keep times in UTC, but not every writer says so. */
export function readTime(text: string): number | undefined {
  const time = text.trim();
  const ms = Date.parse(TIME_ZONE.test(time) ? time : `${time}Z`);
  return ms > 0 ? ms : undefined;
}

export function readName(text?: string): string | undefined {
  return toName(text?.replaceAll(AMPERSAND_MARK, '&'));
}

export function parseXml(
  file: Buffer,
  readersByRoot: Map<string, (refuse: Refuse) => XmlReader>
): FileContents {
  const parser = new SaxesParser();
  const openTags: string[] = [];
  let reader: XmlReader | undefined;
  let text = '';

  function refuse(cause: string): never {
    throw new ApiError(
      'gpx_broken',
      `This is not a readable FIT, TCX or GPX file. Line ${parser.line}: ${cause}`
    );
  }

  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    reader ??= readersByRoot.get(tag)?.(refuse);
    if (!reader) refuse('it is another kind of XML.');
    reader.open(tag, openTags.at(-1) ?? '', attributes);
    openTags.push(tag);
    if (openTags.length > LIMITS.fileLevels)
      refuse(`its tags are nested more than ${LIMITS.fileLevels} deep.`);
    text = '';
  });
  parser.on('text', more => (text += more));
  parser.on('cdata', more => (text += more));
  parser.on('closetag', () => {
    const tag = openTags.pop() ?? '';
    reader?.close(tag, openTags.at(-1) ?? '', text);
    text = '';
  });
  parser.on('error', ({ message }) => refuse(message.replace(/^[\d:]+ /, '')));

  const xml = decodeBuffer(file, { defaultEncoding: 'utf-8' }).trim();
  if (xml) parser.write(xml.replace(BARE_AMPERSAND, AMPERSAND_MARK)).close();
  return reader?.contents ?? { lines: [] };
}
