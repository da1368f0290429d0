// The tasks that the map engine's process answers.

import type { Maps } from '../maps';

export type Task = Exclude<keyof Maps, 'close'>;
export type Input<Name extends Task> = Parameters<Maps[Name]>[0];
export type Output<Name extends Task> = Awaited<ReturnType<Maps[Name]>>;

export type Tasks = {
  [Name in Task]: (input: Input<Name>) => Promise<Output<Name>>;
};
