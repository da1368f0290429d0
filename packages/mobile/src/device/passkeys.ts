// The phone's passkey prompts. Options and answers are WebAuthn's JSON forms,
// which the app passes between server and phone unread.

export type WebAuthnJson = Record<string, unknown>;

export interface Passkeys {
  isSupported(): boolean;
  /** Null when the rider dismisses the prompt. */
  create(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  /** Null when the rider dismisses the prompt. */
  assert(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
