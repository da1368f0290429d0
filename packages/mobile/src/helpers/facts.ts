// Short facts on one line, as in "25.1 km · 12 going".

export const FACT_SEPARATOR = ' · ';

/** Leaves out those that are empty or do not apply. */
export function joinFacts(
  facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(FACT_SEPARATOR);
}
