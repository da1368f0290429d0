// Picks the fields of a form that the rider changed. Sending the rest would
// undo what someone else has changed since the form opened.

export function editedFields<Values extends object>(
  values: Values,
  dirtyFields: Record<string, unknown>
): Partial<Values> {
  const edited = Object.entries(values).filter(([name]) => dirtyFields[name]);
  return Object.fromEntries(edited) as Partial<Values>;
}
