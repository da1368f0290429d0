// The invented riders of the demo club. These are the only test logins.

import { v5 as uuidFromName } from 'uuid';
import type { StandInServer } from '../standInServer';
import { signIn, type TestRider } from '../testing/riders';

export const DEMO_RIDERS = {
  maya: 'Maya Reed',
  ana: 'Ana Kowalski',
  jon: 'Jon Okafor',
  priya: 'Priya Nair',
  lars: 'Lars de Wit',
  chloe: 'Chloé Martin',
  sam: 'Sam Whitlock',
  ines: 'Inés Ortega',
  felix: 'Felix Brandt',
  noor: 'Noor Haddad',
  tom: 'Tom Baker',
  ewan: 'Ewan Reid',
} as const;

export type DemoName = keyof typeof DEMO_RIDERS;
export type DemoRiders = Record<DemoName, TestRider>;

export const DEMO_NAMES = Object.keys(DEMO_RIDERS) as DemoName[];
export const BACK_MARKER: DemoName = 'ewan';

export const demoEmail = (name: DemoName): string =>
  `${name}@softpedal.example`;

/** The same words give the same id, so seeding twice makes nothing twice. */
export const demoId = (...words: string[]): string =>
  uuidFromName(words.join('/'), uuidFromName.URL);

export async function signInDemoRiders(
  server: StandInServer
): Promise<DemoRiders> {
  const riders = await Promise.all(
    DEMO_NAMES.map(async name => [name, await signIn(server, demoEmail(name))])
  );
  return Object.fromEntries(riders);
}
