import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { eraseOtherCaches, persistOptionsFor } from './cache';
import { endSession, startSession } from './session';

const clients = [];
const newClient = () => clients[clients.push(new QueryClient()) - 1];
const save = (queryClient, accountId) => persistQueryClientSave({ queryClient, ...persistOptionsFor(accountId) });
const cacheKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('cache'));
const cars = { queryKey: ['cars'], meta: { offline: true } };

async function clientWithCars() {
  const client = newClient();
  await client.prefetchQuery({ ...cars, queryFn: () => ['Swift'] });
  return client;
}

async function coldStart(accountId) {
  const queryClient = newClient();
  await persistQueryClientRestore({ queryClient, ...persistOptionsFor(accountId) });
  return queryClient;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  startSession({ token: 'token', user: { id: 'asha' } });
});
afterEach(() => clients.splice(0).forEach((client) => client.clear()));

test('only marked queries are stored, and a failed refresh keeps the last answer', async () => {
  const client = await clientWithCars();
  await client.prefetchQuery({ ...cars, queryFn: () => Promise.reject(new Error('offline')) });
  await client.prefetchQuery({ queryKey: ['documents'], queryFn: () => ['licence'] });
  await save(client, 'asha');

  const restored = await coldStart('asha');
  expect(restored.getQueryState(['cars'])).toMatchObject({ data: ['Swift'], status: 'success', error: null });
  expect(restored.getQueryData(['documents'])).toBeUndefined();
  expect((await coldStart('bala')).getQueryData(['cars'])).toBeUndefined();
});

test('what the server has withdrawn is no longer stored', async () => {
  const client = await clientWithCars();
  await client.prefetchQuery({ ...cars, queryFn: () => Promise.reject({ status: 404 }) });
  await save(client, 'asha');
  expect((await coldStart('asha')).getQueryData(['cars'])).toBeUndefined();
});

test('nothing is stored for an admin', async () => {
  startSession({ token: 'token', user: { id: 'meera', role: 'admin' } });
  await save(await clientWithCars(), 'meera');
  expect(await cacheKeys()).toEqual([]);
});

test('signing out erases the cache, and a write that falls due afterwards is dropped', async () => {
  const client = await clientWithCars();
  await save(client, 'asha');
  expect(await cacheKeys()).toHaveLength(1);

  endSession();
  await eraseOtherCaches(undefined);
  await save(client, 'asha');
  expect(await cacheKeys()).toEqual([]);
});
