// Small values that survive a restart: plain ones, and the sign-in tokens.

import type { Tokens } from '@softpedal/shared';

/** The first three methods are what redux-persist asks for. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Also the earlier values that the disk still holds. */
  eraseAll(): Promise<void>;
}

export interface Keychain {
  /** Null when signed out or freshly installed. Rejects if it cannot be read. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}
