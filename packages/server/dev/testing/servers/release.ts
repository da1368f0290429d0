// The release server as a process of its own, which a test can signal.

import { execFile, type PromiseWithChild } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';

const ENTRY = path.join(import.meta.dirname, '../../../src/server.ts');

type Environment = Record<string, string>;

interface Release {
  url: string;
  /** Gives the exit code, which is null if the signal ended it by force. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

export function runRelease(environment: Environment): PromiseWithChild<object> {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      PUBLIC_URL: 'https://rides.example.org',
      MAIL_FROM: 'hello@example.org',
      TOKEN_SECRET: 'x'.repeat(32),
      ...environment,
    },
  });
}

export async function startRelease(environment: Environment): Promise<Release> {
  let output = '';
  const running = runRelease(environment);
  const { child } = running;
  const port = (): string | undefined => output.match(/"port":(\d+)/)?.[1];
  child.stdout?.on('data', text => (output += text));
  await Promise.race([vi.waitUntil(port, 150_000), running]);

  return {
    url: `http://127.0.0.1:${port()}`,
    async stop(signal) {
      child.kill(signal);
      await Promise.allSettled([running]);
      return child.exitCode;
    },
  };
}
