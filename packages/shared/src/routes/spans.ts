// A part of a line, by the metres from the line's start.

export interface Span {
  fromM: number;
  toM: number;
}

/** The same span, on a longer line on which its own starts after `startM`. */
export function shiftSpan<Part extends Span>(span: Part, startM: number): Part {
  return { ...span, fromM: startM + span.fromM, toM: startM + span.toM };
}

/** In whole metres, without what lies in a gap of an imported line. */
export function metresRidden({ fromM, toM }: Span, gaps: Span[]): number {
  let riddenM = toM - fromM;
  for (const gap of gaps) {
    riddenM -= Math.max(0, Math.min(toM, gap.toM) - Math.max(fromM, gap.fromM));
  }
  return Math.round(riddenM);
}
