// What the outbox must know of one type of command in order to send it.

import type { Topic } from '@softpedal/shared';
import type { FailureCode } from '../helpers/failure';

/** The rows of the Uploads screen. All of a ride's `track` commands share one. */
export type UploadKind =
  | 'track'
  | 'regroup'
  | 'signal'
  | 'sos'
  | 'sosCleared'
  | 'message'
  | 'reaction'
  | 'photo'
  | 'album'
  | 'voice'
  | 'post'
  | 'profile'
  | 'settings'
  | 'zone'
  | 'contact'
  | 'sensor';

export interface KeptFile {
  name: string;
  mimeType: string;
}

export interface CommandRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: object;
  headers?: Record<string, string>;
  /** In milliseconds, for a call that takes longer than most. */
  timeout?: number;
  /** Sends `body` and this file together as a multipart form. */
  file?: KeptFile;
  /** Sends the samples in this file as the body. */
  samplesFile?: string;
}

/** `Payload` is stored on the phone, so a change to it needs an upgrade. */
export interface CommandDefinition<Payload, Answer = unknown> {
  request(payload: Payload): CommandRequest;
  /** Commands in one queue arrive in order. No queue holds up another. */
  queue(payload: Payload): string;
  shownAs(payload: Payload): UploadKind;
  /** The id of the record that it creates, which becomes its entry's id. */
  id?(payload: Payload): string;
  /** The ids of entries, in any queue, that must arrive first. */
  waitsFor?(payload: Payload): string[];
  /** Photos and voice notes that serve nothing else, and are discarded with it. */
  ownMedia?(payload: Payload): string[];
  /** Itself without a photo that it waits for, or null if nothing would be left. */
  withoutMedia?(payload: Payload, mediaId: string): Payload | null;
  /** What to fetch again once it has arrived. */
  refreshes?(payload: Payload): Topic[];
  /** While it is unsent, the phone sends no positions. */
  changesPrivacy?(payload: Payload): boolean;
  /** Refusals that leave it nothing to do. It is dropped, and has not failed. */
  needlessAfter?: FailureCode[];
  /** It takes the place of whatever is still unsent in its queue. */
  replacesUnsent?: boolean;
  /** It goes first, and is tried again every few seconds. */
  isUrgent?: boolean;
  /** It is tried again after a refusal, and sent though what it waits for was refused. */
  neverGivesUp?: boolean;
  /** Never set. It carries the type of the server's answer. */
  answer?: Answer;
}

export function defineCommand<Payload, Answer = unknown>(
  definition: CommandDefinition<Payload, Answer>
): CommandDefinition<Payload, Answer> {
  return definition;
}
