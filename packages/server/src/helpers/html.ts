// HTML from a template, in which every value is text unless it is HTML itself.

import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly markup: string) {}
}

type Value = Html | string | number | null | Value[];

function toMarkup(value: Value | undefined): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return escapeHtml(String(value ?? ''));
}

export function html(parts: TemplateStringsArray, ...values: Value[]): Html {
  return new Html(
    parts.map((part, index) => part + toMarkup(values[index])).join('')
  );
}
