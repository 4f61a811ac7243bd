import { Refusal } from '@doorstep/core/refusal';
import { userOfSession } from '../sessions.js';

export const ANYONE = 'anyone';
export const CUSTOMER = ['customer'];
export const MECHANIC = ['mechanic'];
export const ADMIN = ['admin'];
export const SIGNED_IN = [...CUSTOMER, ...MECHANIC, ...ADMIN];

export const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

/** The caller, if `access` lets them in. */
export async function admit(ctx, request, access) {
  if (access === ANYONE) return null;
  const token = bearerToken(request);
  const user = token && (await userOfSession(ctx, token));
  if (!user) throw new Refusal('signed_out');
  if (!access.includes(user.role)) throw new Refusal('wrong_role');
  return user;
}
