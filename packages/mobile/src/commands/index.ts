// Every command: a change that must reach the server, however long that takes.

import type { Topic } from '@softpedal/shared';
import { accountCommands } from './account';
import { chatCommands } from './chat';
import type { CommandDefinition } from './definition';
import { mediaCommands } from './media';
import { rideCommands } from './rides';
import { safetyCommands } from './safety';

const COMMANDS = {
  ...accountCommands,
  ...chatCommands,
  ...mediaCommands,
  ...rideCommands,
  ...safetyCommands,
};

type Definitions = typeof COMMANDS;

export type CommandType = keyof Definitions;

/** A command's type beside its payload, such as `{ type: 'removeZone', zoneId }`. */
export type Command<Type extends CommandType = CommandType> = {
  [Each in CommandType]: { type: Each } & Parameters<
    Definitions[Each]['request']
  >[0];
}[Type];

export type AnswerTo<Type extends CommandType> = Required<
  Definitions[Type]
>['answer'];

export function definitionOf({ type }: Command): CommandDefinition<object> {
  return COMMANDS[type];
}

export function queueOf(command: Command): string {
  return definitionOf(command).queue(command);
}

export function changesPrivacy(command: Command): boolean {
  return definitionOf(command).changesPrivacy?.(command) ?? false;
}

export function refreshedBy(command: Command): Topic[] {
  return definitionOf(command).refreshes?.(command) ?? [];
}

/** The ride that it belongs to, if any. */
export function rideIdOf(command: Command): string | undefined {
  return 'rideId' in command ? command.rideId : undefined;
}
