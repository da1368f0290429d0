// What the server and the map engine's process say to each other.

import type { ErrorBody } from '@softpedal/shared';
import type { Maps } from '../maps';

export type Task = Exclude<keyof Maps, 'close'>;
export type Input<Name extends Task> = Parameters<Maps[Name]>[0];
export type Output<Name extends Task> = Awaited<ReturnType<Maps[Name]>>;

export type Tasks = {
  [Name in Task]: (input: Input<Name>) => Promise<Output<Name>>;
};

export interface Question<Name extends Task = Task> {
  id: number;
  task: Name;
  input: Input<Name>;
}

export type Answer = { id: number } & (
  | { output: Output<Task> }
  | { refusal: ErrorBody['error'] }
  | { fault: unknown }
);
