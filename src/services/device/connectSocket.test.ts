import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { connectSocket } from './connectSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

let socket;
let connection;

beforeEach(() => {
  jest.useFakeTimers();
  socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(socket);
  connection = connectSocket({ url: 'https://api.example', token: 'secret' });
});

test('connects over a websocket with the token in auth', () => {
  expect(io).toHaveBeenCalledWith(
    'https://api.example',
    expect.objectContaining({ transports: ['websocket'], auth: { token: 'secret' } }),
  );
});

test('waits longer after each refusal', () => {
  for (let attempt = 0; attempt < 3; attempt += 1) {
    socket.emit('connect_error', new Error('unavailable'));
    jest.runOnlyPendingTimers();
  }
  socket.emit('connect_error', new Error('unavailable'));
  jest.advanceTimersByTime(3_999);
  expect(socket.connect).toHaveBeenCalledTimes(3);
  jest.advanceTimersByTime(4_001);
  expect(socket.connect).toHaveBeenCalledTimes(4);
});

test.each(['invalid_token', 'account_deleted'])('does not retry after %s', (code) => {
  socket.emit('connect_error', new Error(code));
  jest.runOnlyPendingTimers();
  expect(socket.connect).not.toHaveBeenCalled();
});

test('reconnects after the server closes the connection', () => {
  socket.emit('disconnect', 'io server disconnect');
  jest.runOnlyPendingTimers();
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('disconnect cancels a pending retry', () => {
  socket.emit('connect_error', new Error('unavailable'));
  connection.disconnect();
  jest.runOnlyPendingTimers();
  expect(socket.connect).not.toHaveBeenCalled();
});
