// Short forms of a rider's or a group's name.

function words(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

export function firstName(name: string): string {
  return words(name)[0] ?? '';
}

export function initials(name: string): string {
  return words(name)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The first name, unless another of the riders has it too. */
export function shortName(name: string, everyName: string[]): string {
  const first = firstName(name);
  const alike = everyName.filter(other => firstName(other) === first);
  return alike.length > 1 ? name : first;
}
