// One phone's socket: what it may send, and how far it may fall behind.

import {
  phoneFrame,
  SECOND_MS,
  type PhoneFrame,
  type ServerFrame,
} from '@softpedal/shared';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';

/** A viewer with this much unread has stopped reading. */
const MAX_UNREAD_BYTES = 1_000_000;
/** With this much unread, more chat would only keep an SOS waiting. */
const BEHIND_BYTES = 64_000;
/** So would a flood of long messages, which the network takes before we can tell. */
const LONG_CHAT = { fromBytes: 2000, bytesPerCheck: 200_000 };
const MAX_QUIET_CHECKS = 3;
const IGNORE_ABOVE_FRAMES_PER_SECOND = 100;
const DISCONNECT_ABOVE_FRAMES_PER_SECOND = 1000;

const compiledFrame = z.compile(phoneFrame);

export class Connection {
  private quietChecks = 0;
  private countedSince = 0;
  private frameCount = 0;
  private longChatBytes = 0;
  private hasMissedChat = false;

  constructor(
    readonly socket: WebSocket,
    readonly userId: string,
    readonly sessionId: string
  ) {
    socket.on('pong', () => (this.quietChecks = 0));
  }

  isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.sendText(JSON.stringify(frame));
  }

  sendText(json: string): void {
    if (!this.isOpen()) return;
    const { socket } = this;
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else socket.send(json);
  }

  /** It may leave the frame out. The next check then has the phone catch up. */
  sendChat(json: string): void {
    const bytes = Buffer.byteLength(json);
    const isLong = bytes >= LONG_CHAT.fromBytes;
    if (isLong) this.longChatBytes += bytes;
    const isFlood = isLong && this.longChatBytes > LONG_CHAT.bytesPerCheck;
    const isBehind = this.socket.bufferedAmount > BEHIND_BYTES;
    if (isFlood || isBehind) this.hasMissedChat = true;
    else this.sendText(json);
  }

  /** Null for a frame that is malformed, or part of a flood. */
  read(data: RawData): PhoneFrame | null {
    if (!this.isOpen()) return null;
    this.quietChecks = 0;
    if (this.isFlooding()) return null;
    try {
      return compiledFrame.parse(JSON.parse(String(data)));
    } catch {
      return null;
    }
  }

  /** Call it at a steady interval. */
  check(): void {
    this.checkAlive();
    if (this.hasMissedChat)
      this.send({ type: 'changed', topics: ['messages', 'threads'] });
    this.hasMissedChat = false;
    this.longChatBytes = 0;
  }

  /** A quiet phone is pinged, and dropped if it stays quiet. */
  private checkAlive(): void {
    this.quietChecks += 1;
    if (this.quietChecks > MAX_QUIET_CHECKS) this.socket.terminate();
    else if (this.quietChecks > 1) this.socket.ping();
  }

  private isFlooding(): boolean {
    const now = performance.now();
    if (now - this.countedSince > SECOND_MS) {
      this.countedSince = now;
      this.frameCount = 0;
    }
    this.frameCount += 1;
    if (this.frameCount > DISCONNECT_ABOVE_FRAMES_PER_SECOND)
      this.socket.terminate();
    return this.frameCount > IGNORE_ABOVE_FRAMES_PER_SECOND;
  }
}
