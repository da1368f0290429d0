// Keeps marks on a line from covering one another.

/** Each mark lies `at` 0 to 1. They keep their order, and stay on the line. */
export function spreadApart<Mark extends { at: number }>(
  marks: Mark[],
  wantedGap: number
): Mark[] {
  const gap = Math.min(wantedGap, 1 / marks.length);
  let earliest = 0;
  return [...marks]
    .sort((a, b) => a.at - b.at)
    .map((mark, index) => {
      const latest = 1 - gap * (marks.length - 1 - index);
      const at = Math.min(Math.max(mark.at, earliest), latest);
      earliest = at + gap;
      return { ...mark, at };
    });
}
