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
