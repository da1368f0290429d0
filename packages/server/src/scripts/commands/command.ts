// What an operator's command is, and how it reads its arguments.

import type { z } from 'zod';
import type { OperatorContext } from '../../context';
import { OperatorError } from '../../helpers/errors';

export interface Command {
  /** Its name, then its arguments. */
  usage: string[];
  about: string;
  /** Takes the arguments as typed, and gives the text to print. */
  run(context: OperatorContext, ...typed: string[]): Promise<string>;
}

/** The command worked and its answer is bad news: print it, and exit with 1. */
export class UnwellError extends Error {}

export function readArgument<Value>(
  field: z.ZodType<Value>,
  typed: string,
  kind: string
): Value {
  const result = field.safeParse(typed);
  if (!result.success) throw new OperatorError(`"${typed}" is not ${kind}.`);
  return result.data;
}
