import * as inputs from '@doorstep/core/inputs/accounts';
import * as z from 'zod';
import { findRow, found, updateRow } from '../../platform/database/rows.js';
import { ANYONE, bearerToken, SIGNED_IN } from '../../platform/http/access.js';
import { isoTime, nothing } from '../../platform/http/answers.js';
import { closeAllSessions, closeSession } from '../../platform/sessions.js';
import { ownCar } from '../garage/cars.js';
import { changeDuty } from '../mechanics/duty.js';
import { refuseRenamingVerified } from '../mechanics/standing.js';
import { sendCode, signIn } from './sign-in.js';
import { userAnswer } from './users.js';

export default [
  {
    method: 'POST',
    url: '/auth/otp',
    summary: 'Send a sign-in code',
    access: ANYONE,
    body: inputs.codeRequest,
    answer: z.object({ expiresAt: isoTime }),
    handle: (ctx, { body, request }) => sendCode(ctx, { phone: body.phone, address: request.ip }),
  },
  {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Sign in or sign up with a code',
    access: ANYONE,
    body: inputs.signIn,
    answer: z.object({ token: z.string(), user: userAnswer }),
    storesAnswer: false,
    handle: (ctx, { body, request }) => signIn(ctx, body, request.headers['idempotency-key']),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'Revoke this token, or every token of the account',
    access: SIGNED_IN,
    body: z.object({ everywhere: z.boolean().default(false) }),
    answer: nothing,
    async handle(ctx, { body, request }) {
      // A phone that has signed out can't answer offers.
      if (ctx.user.role === 'mechanic') await changeDuty(ctx, { onDuty: false });
      await (body.everywhere ? closeAllSessions(ctx, ctx.user.id) : closeSession(ctx, bearerToken(request)));
    },
  },
  {
    method: 'GET',
    url: '/me',
    summary: 'Read my profile',
    access: SIGNED_IN,
    answer: userAnswer,
    handle: (ctx) => findRow(ctx, 'users', ctx.user.id),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Change my profile',
    access: SIGNED_IN,
    body: inputs.profileChange,
    answer: userAnswer,
    async handle(ctx, { body }) {
      if (body.cityId) found(await findRow(ctx, 'cities', body.cityId));
      await refuseRenamingVerified(ctx, body.name);
      const user = await updateRow(ctx, 'users', ctx.user.id, body);
      // After the user's row, which is the order in which booking and deleting a car lock the two.
      if (body.defaultCarId) await ownCar(ctx, body.defaultCarId);
      return user;
    },
  },
];
