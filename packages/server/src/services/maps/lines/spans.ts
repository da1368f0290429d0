// A part of a line, by the metres from the line's start.

export interface Span {
  fromM: number;
  toM: number;
}

/** The same span, on a longer line on which its own starts after `startM`. */
export function shiftSpan<Part extends Span>(span: Part, startM: number): Part {
  return { ...span, fromM: startM + span.fromM, toM: startM + span.toM };
}
