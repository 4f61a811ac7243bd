import { onlineManager } from '@tanstack/react-query';
import { refusal, startLocalServer } from '../../test/local-server';
import { setLanguage } from '../i18n';
import { api } from './api';
import { serverNow } from './server-clock';
import { restoreSession, startSession, useSession } from './session';

const server = startLocalServer();
const signInAs = (name) => startSession({ token: `token-${name}`, user: { id: name } });

beforeEach(async () => {
  await restoreSession();
  await setLanguage('en');
  signInAs('asha');
});

test('sends the token, the language and a key, and follows the server’s clock', async () => {
  const serverTime = Date.parse('2040-01-01');
  server.answer = () => ({ headers: { 'x-server-time': serverTime }, body: { id: 'car' } });
  await setLanguage('hi');

  expect(await api.post('/cars')).toEqual({ id: 'car' });
  expect(server.requests[0].headers).toMatchObject({
    authorization: 'Bearer token-asha',
    'accept-language': 'hi',
    'idempotency-key': expect.stringMatching(/^[\d-]{8,}$/),
  });
  expect(new Date(serverNow()).getUTCFullYear()).toBe(2040);
});

test.each([
  ['a refusal', refusal(422, 'required', 'text'), { code: 'required', field: 'text', unanswered: false }],
  ['a proxy’s page', { status: 502, body: '<html>Bad gateway' }, { code: 'unexpected', unanswered: true }],
  ['a cut connection', null, { code: 'offline', message: expect.stringContaining("You're offline"), unanswered: true }],
  ['a Wi-Fi login page', { headers: { 'content-type': 'text/html' }, body: '<html>Log in' }, { code: 'offline' }],
])('%s becomes an error that is fit to show', async (_, answer, expected) => {
  server.answer = () => answer;
  await expect(api.get('/cars')).rejects.toMatchObject(expected);
});

test('a refused download keeps its reason', async () => {
  server.answer = () => refusal(404, 'not_found');
  await expect(api.request({ url: '/a.pdf', responseType: 'arraybuffer' })).rejects.toThrow('No: not_found');
});

test('a slow call times out without being taken for offline, and any answer ends being offline', async () => {
  server.answer = () => null;
  await api.get('/cars').catch(() => {});
  expect(onlineManager.isOnline()).toBe(false);
  server.answer = () => refusal(404, 'not_found');
  await api.get('/cars').catch(() => {});
  expect(onlineManager.isOnline()).toBe(true);

  server.answer = () => new Promise(() => {});
  await expect(api.request({ url: '/cars', timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
  expect(onlineManager.isOnline()).toBe(true);
});

test('a 401 ends the session', async () => {
  server.answer = () => refusal(401, 'signed_out');
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toEqual({ token: null, user: null, expired: true });
});

test.each([200, 401])('a late %i for the last account neither reaches nor signs out the next', async (status) => {
  server.answer = () => {
    signInAs('bala');
    return { status, body: { name: 'Asha' } };
  };
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(useSession.getState().token).toBe('token-bala');
});
