import { api } from './api';
import { createPollingChannel } from './push-channel';

jest.mock('./api', () => ({ api: { get: jest.fn() } }));
jest.useFakeTimers();

const nextPoll = () => jest.advanceTimersByTimeAsync(5000);

test('delivers each new notice once and in order, across a failed poll, until it is stopped', async () => {
  const inbox = ['a'];
  api.get.mockImplementation(async (_, { after = '' }) => ({
    items: inbox.filter((id) => id > after).map((id) => ({ id })),
  }));
  const heard = [];
  const channel = createPollingChannel();
  channel.onMessage(({ id }) => heard.push(id));
  const stop = channel.register();
  await nextPoll();
  expect(heard).toEqual([]);

  inbox.unshift('c', 'b');
  api.get.mockRejectedValueOnce(new Error('offline'));
  await nextPoll();
  await nextPoll();
  await nextPoll();
  expect(heard).toEqual(['b', 'c']);

  stop();
  inbox.unshift('d');
  await nextPoll();
  expect(heard).toEqual(['b', 'c']);
});

test('rests for a minute at most while the track poll sees no change, and asks again when it does', async () => {
  api.get.mockReset().mockResolvedValue({ items: [] });
  const channel = createPollingChannel();
  const stop = channel.register();
  async function pollsAfter(hints) {
    api.get.mockClear();
    for (const isQuiet of hints) {
      channel.hint(isQuiet);
      await nextPoll();
    }
    return api.get.mock.calls.length;
  }

  expect(await pollsAfter(Array(24).fill(true))).toBe(2);
  expect(await pollsAfter([false, true, true])).toBe(1);
  api.get.mockRejectedValueOnce(new Error('offline'));
  expect(await pollsAfter([false, true, true])).toBe(2);
  api.get.mockClear();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(api.get).toHaveBeenCalledTimes(3);
  stop();
});
