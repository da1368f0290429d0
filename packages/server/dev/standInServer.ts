// The real server with its stand-ins handed in: caught mail, recorded pushes,
// a fake store and a clock that can skip ahead.

import { readSettings } from '../src/config/settings';
import type { Parts } from '../src/context';
import type { Clock } from '../src/helpers/clock';
import { createLog } from '../src/helpers/log';
import type { Job } from '../src/jobs/schedule';
import { createSmtpMailer } from '../src/services/mail/mailer';
import { createSocketPush } from '../src/services/notifications/socketPush';
import { startServer, type RunningServer } from '../src/startServer';
import { startWorkerProcess } from '../src/workers/workerProcess';
import { recordPushes, type RecordedPush } from './fakePush';
import { createFakeStore } from './fakeStore';
import { startMailCatcher, type MailCatcher } from './mailCatcher';

export interface StandInServer extends RunningServer {
  url: string;
  mail: MailCatcher;
  pushes: RecordedPush[];
  skipTime(ms: number): void;
}

/**
 * No timed job runs unless it is handed in: on a slow machine, reminders would
 * go out in the middle of a test. A test runs the job that it is about.
 */
export async function startStandInServer(
  environment: Record<string, string | undefined>,
  parts: Partial<Parts> = {},
  schedule: Job[] = []
): Promise<StandInServer> {
  const mail = await startMailCatcher();
  const settings = readSettings({
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    PUBLIC_URL: 'http://localhost',
    MAIL_FROM: 'Softpedal <hello@softpedal.example>',
    TOKEN_SECRET: 'a secret for development and nothing else',
    ...environment,
    SMTP_URL: mail.url,
  });
  const pushes: RecordedPush[] = [];
  let skippedMs = 0;
  const clock: Clock = { now: () => new Date(Date.now() + skippedMs) };

  const standIns: Parts = {
    settings,
    clock,
    log: createLog(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings),
    purchases: createFakeStore(clock),
    startWorker: startWorkerProcess,
    createPush: core => recordPushes(createSocketPush(core), pushes),
  };
  const server = await startServer({ ...standIns, ...parts }, schedule);

  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    mail,
    pushes,
    skipTime(ms) {
      skippedMs += ms;
    },
    async stop() {
      await server.stop();
      await mail.stop();
    },
  };
}
