// A server for the app's tests, which answers what each test tells it to.

import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorDetails,
} from '@softpedal/shared';
import { AxiosError, type AxiosAdapter } from 'axios';
import { createMemorySockets, type MemorySockets } from './memorySockets';

export interface Call {
  /** Such as `GET /me`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  token: string | undefined;
}

export class Refusal {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails
  ) {}
}

type Answer = object | ((call: Call) => unknown);

export interface FakeServer {
  httpAdapter: AxiosAdapter;
  sockets: MemorySockets;
  calls: Call[];
  /** The answer is a body, a Refusal, or a function that gives either. */
  on(route: string | RegExp, answer: Answer): void;
  callsTo(route: string): Call[];
}

export function createFakeServer(): FakeServer {
  const answers: [string | RegExp, Answer][] = [];
  const calls: Call[] = [];

  function answerTo(call: Call): unknown {
    const [, answer = new Refusal('not_found')] =
      answers.find(([route]) =>
        typeof route === 'string'
          ? route === call.route
          : route.test(call.route)
      ) ?? [];
    return typeof answer === 'function' ? answer(call) : answer;
  }

  return {
    calls,
    sockets: createMemorySockets(),
    on: (route, answer) => answers.unshift([route, answer]),
    callsTo: route => calls.filter(call => call.route === route),
    async httpAdapter(config) {
      const call: Call = {
        route: `${config.method?.toUpperCase()} ${config.url}`,
        params: config.params ?? {},
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data,
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      };
      calls.push(call);
      const answer = await answerTo(call);
      const response = { config, headers: {}, statusText: '' };
      if (!(answer instanceof Refusal))
        return { ...response, status: 200, data: JSON.stringify(answer) };
      throw new AxiosError('Refused', undefined, config, null, {
        ...response,
        status: ERROR_STATUS[answer.code],
        data: { error: answer },
      });
    },
  };
}
