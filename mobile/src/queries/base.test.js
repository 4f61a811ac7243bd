import { act, renderHook } from '@testing-library/react-native';
import { refusal, startLocalServer } from '../../test/local-server';
import { Providers } from '../../test/providers';
import { useAction } from './base';

const server = startLocalServer();
const useBook = () => useAction({ request: (data) => ({ method: 'post', url: '/bookings', data }) });

/** Sends from a screen of its own, as after going back and forth, and gives the key that the server saw. */
async function send(body, answer) {
  server.answer = () => answer;
  const { result, unmount } = renderHook(useBook, { wrapper: Providers });
  await act(() => result.current.mutateAsync(body).catch(() => {}));
  unmount();
  return server.requests.at(-1).headers['idempotency-key'];
}

const [LOST, DONE] = [null, {}];

test.each([
  ['is lost', LOST],
  ['is a gateway’s error', { status: 504 }],
])('a retry repeats the key when the answer %s', async (_, answer) => {
  const key = await send({ slot: 1 }, answer);
  expect(await send({ slot: 1 }, answer)).toBe(key);
  expect(await send({ slot: 1 }, DONE)).toBe(key);
  expect(await send({ slot: 1 }, DONE)).not.toBe(key);
});

test('a changed request has a key of its own', async () => {
  expect(await send({ slot: 2 }, LOST)).not.toBe(await send({ slot: 3 }, LOST));
});

test('after a refusal the same request is new, since things may have changed', async () => {
  expect(await send({ slot: 4 }, refusal(409, 'slot_full'))).not.toBe(await send({ slot: 4 }, DONE));
});

test('once another write has succeeded, the same request is new', async () => {
  const key = await send({ onDuty: true }, LOST);
  await send({ onDuty: false }, DONE);
  expect(await send({ onDuty: true }, DONE)).not.toBe(key);
});
