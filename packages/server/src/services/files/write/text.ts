// Riders' text as files can hold it.

import type { FileFormat } from '@softpedal/shared';
import escapeMarkup from 'escape-html';

// XML cannot hold these, even escaped.
const NOT_IN_XML = /[\p{Cc}\uFFFE\uFFFF]/gu;

/** An XML element that holds text, or nothing if there is none. */
export function element(tag: string, value: string | undefined): string {
  if (value === undefined) return '';
  const text = escapeMarkup(value.replace(NOT_IN_XML, ' '));
  return `<${tag}>${text}</${tag}>`;
}

/** In UTF-16 units, which is the strictest count. No character is cut in half. */
export function cutTo(length: number, text: string): string {
  return text
    .slice(0, length)
    .replace(/\p{Surrogate}/u, '')
    .trimEnd();
}

export function fileNameOf(name: string, format: FileFormat): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['softpedal'];
  return `${words.join('-')}.${format}`;
}
