import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { Connection } from '../connection';

function afterFourChecks({ answersPings }) {
  const socket = Object.assign(new EventEmitter(), {
    ping: () => answersPings && socket.emit('pong'),
    terminate: vi.fn(),
  });
  const connection = new Connection(socket, 'rider', 'session');
  for (let count = 0; count < 4; count++) connection.check();
  return socket;
}

test('a socket that answers no ping is dropped', () => {
  expect(afterFourChecks({ answersPings: false }).terminate).toHaveBeenCalled();
});

test('a quiet socket that answers pings is kept', () => {
  expect(
    afterFourChecks({ answersPings: true }).terminate
  ).not.toHaveBeenCalled();
});

function afterLongMessages(count, { bufferedAmount = 0 } = {}) {
  const sent = [];
  const socket = Object.assign(new EventEmitter(), {
    bufferedAmount,
    send: json => sent.push(JSON.parse(json)),
  });
  const connection = new Connection(socket, 'rider', 'session');
  const long = JSON.stringify({ type: 'message', message: 'a'.repeat(45_000) });
  for (let index = 0; index < count; index++) connection.sendChat(long);
  return { connection, sent };
}

test('of 200 long messages, few get ahead of an SOS', () => {
  const { connection, sent } = afterLongMessages(200);
  connection.send({ type: 'sos' });
  expect(sent.findIndex(frame => frame.type === 'sos')).toBe(4);
});

test('a short message passes a flood of long ones', () => {
  const { connection, sent } = afterLongMessages(200);
  connection.sendChat('{"type":"message","message":"Hello"}');
  expect(sent.at(-1).message).toBe('Hello');
});

test('a phone that has fallen behind is sent no chat', () => {
  expect(afterLongMessages(1, { bufferedAmount: 100_000 }).sent).toEqual([]);
});

test('a phone that has missed chat is told to catch up', () => {
  const { connection, sent } = afterLongMessages(200);
  connection.check();
  expect(sent.at(-1).topics).toContain('messages');
});
