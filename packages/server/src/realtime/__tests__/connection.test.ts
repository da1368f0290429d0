import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { Connection } from '../connection';

function afterFourChecks({ answersPings }) {
  const socket = Object.assign(new EventEmitter(), {
    ping: () => answersPings && socket.emit('pong'),
    terminate: vi.fn(),
  });
  const connection = new Connection(socket, 'rider', 'session');
  for (let count = 0; count < 4; count++) connection.checkAlive();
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
