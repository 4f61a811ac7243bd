import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { getRandomValues } from 'expo-crypto';
import { i18n } from '../i18n';
import { apiUrl } from './host';
import { noteServerTime } from './server-clock';
import { endSession, restoreSession, useSession } from './session';

const TIMEOUT_MS = 15_000;

/** Every failed call. `message` is fit to show. `status` is 0 when no answer came (`code` 'offline' or 'timeout'). */
export class ApiError extends Error {
  constructor({ status = 0, code, message = i18n.t(`common.errors.${code}`), ...details }) {
    super(message);
    Object.assign(this, details, { name: 'ApiError', status, code });
  }

  /** The server may or may not have acted, so a retry has to carry the same Idempotency-Key. */
  get unanswered() {
    return this.status === 0 || this.status >= 500;
  }
}

export const newIdempotencyKey = () => getRandomValues(new Uint32Array(4)).join('-');

/** For what is fetched outside this client, such as a protected image. */
export function authHeaders() {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export const client = axios.create({
  baseURL: apiUrl,
  timeout: TIMEOUT_MS,
  // Shorter than axios' own list, which an hour of tracking would send 800 times.
  headers: { Accept: '*/*' },
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true },
});

async function send({ idempotencyKey, ...config }) {
  const headers = { ...authHeaders(), 'Accept-Language': i18n.language, ...config.headers };
  if (config.method !== 'get') headers['Idempotency-Key'] = idempotencyKey ?? newIdempotencyKey();
  const response = await client.request({ ...config, headers }).catch((error) => {
    if (error.code === AxiosError.ETIMEDOUT) throw new ApiError({ code: 'timeout' });
    if (!error.request) throw error;
  });
  const reached = Boolean(response) && !isLoginPage(response);
  onlineManager.setOnline(reached);
  if (!reached) throw new ApiError({ code: 'offline' });
  return response;
}

/** A Wi-Fi network that wants a login answers every call with its own page, which must not be cached as data. */
const isLoginPage = ({ status, headers }) => status === 200 && /^text\/html/.test(headers['content-type']);

function refusalIn({ status, data, config }) {
  const body = config.responseType === 'arraybuffer' ? parseBytes(data) : data;
  // A proxy's error page has no `error` of ours in it.
  return new ApiError({ status, ...(body?.error?.code ? body.error : { code: 'unexpected' }) });
}

function parseBytes(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** Takes an axios request config, and resolves to the answer's body. */
async function request(config) {
  await restoreSession();
  const { token } = useSession.getState();
  const response = await send({ method: 'get', ...config });

  const serverTime = response.headers['x-server-time'];
  if (serverTime) noteServerTime(Number(serverTime));

  // An answer meant for an account that has since left must neither reach nor sign out the next one.
  if (token !== useSession.getState().token) throw new ApiError({ status: 401, code: 'signed_out' });
  if (response.status === 401 && token) endSession({ expired: true });
  if (response.status >= 400) throw refusalIn(response);
  return response.data;
}

export const api = {
  request,
  get: (url, params) => request({ url, params }),
  post: (url, data = {}) => request({ method: 'post', url, data }),
};
