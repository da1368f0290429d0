// Calls between the server and a child process, in either direction. A refusal
// stays an ApiError on the way, and a fault keeps its stack and its code.

import type { ErrorBody } from '@softpedal/shared';
import { ApiError } from './errors';

export interface Call {
  task: string;
  input: unknown;
  /** Whose turn the work counts against. */
  riderId: string;
  /** The server's clock, in epoch milliseconds. */
  now: number;
}

type Outcome =
  | { output: unknown }
  | { refusal: ErrorBody['error'] }
  | { fault: Error; fields: object };

export type CallMessage = { id: number } & ({ call: Call } | Outcome);

export interface Calls {
  make(call: Call): Promise<unknown>;
  receive(message: CallMessage): Promise<void>;
  /** Rejects every call that has no answer yet. */
  failAll(error: ApiError): void;
}

function toOutcome(error: unknown): Outcome {
  if (error instanceof ApiError) {
    const { code, message, details } = error;
    return { refusal: { code, message, details } };
  }
  const fault = error instanceof Error ? error : new Error(String(error));
  const texts = Object.entries(fault).filter(
    ([, value]) => typeof value === 'string'
  );
  return { fault, fields: Object.fromEntries(texts) };
}

export function openCalls(
  send: (message: CallMessage) => void,
  answer: (call: Call) => Promise<unknown>
): Calls {
  const unanswered = new Map<number, (outcome: Outcome) => void>();
  let lastId = 0;

  return {
    async make(call) {
      const id = ++lastId;
      const outcome = await new Promise<Outcome>(resolve => {
        unanswered.set(id, resolve);
        send({ id, call });
      }).finally(() => unanswered.delete(id));

      if ('output' in outcome) return outcome.output;
      if ('fault' in outcome)
        throw Object.assign(outcome.fault, outcome.fields);
      const { code, message, details } = outcome.refusal;
      throw new ApiError(code, message, details);
    },
    async receive(message) {
      const { id } = message;
      if (!('call' in message)) return unanswered.get(id)?.(message);
      try {
        send({ id, output: await answer(message.call) });
      } catch (error) {
        send({ id, ...toOutcome(error) });
      }
    },
    failAll(error) {
      for (const resolve of unanswered.values()) resolve(toOutcome(error));
    },
  };
}
