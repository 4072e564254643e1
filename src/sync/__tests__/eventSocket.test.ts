import { FakeWebSocket } from '../../../tests/support/FakeWebSocket';
import { connectEventSocket } from '../eventSocket';
import { advanceTime } from './support';

function connectSocket() {
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  FakeWebSocket.instances = [];
  const onChange = jest.fn();
  const disconnectSocket = connectEventSocket('https://alcada.example.com', 'secret', onChange);
  return { socket: FakeWebSocket.instances[0], onChange, disconnectSocket };
}

test('the token travels in the first message and not in the URL', () => {
  const { socket } = connectSocket();

  socket.onopen?.();

  expect(socket).toMatchObject({
    url: 'wss://alcada.example.com/events',
    sentMessages: ['{"token":"secret"}'],
  });
});

test.each([
  ['ready', 1],
  ['changed', 1],
  ['heartbeat', 0],
])('a %s event reports %i changes', (type, expectedCallCount) => {
  const { socket, onChange } = connectSocket();

  socket.onmessage?.({ data: JSON.stringify({ type }) });

  expect(onChange).toHaveBeenCalledTimes(expectedCallCount);
});

test('the socket reconnects within 10 s however often it has failed', async () => {
  connectSocket();

  for (let socketIndex = 0; socketIndex < 8; socketIndex += 1) {
    FakeWebSocket.instances[socketIndex].onclose?.({ code: 1006 });
    await advanceTime(10_000);
  }

  expect(FakeWebSocket.instances).toHaveLength(9);
});

test('a socket without heartbeats is replaced', async () => {
  connectSocket();

  await advanceTime(40_000);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('a disconnected socket stays closed', async () => {
  const { disconnectSocket } = connectSocket();

  disconnectSocket();
  await advanceTime(60_000);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});
