import { MINUTE } from '@doorstep/core/city-time';

export default [
  {
    name: 'forget expired sign-in codes',
    every: MINUTE,
    run: (ctx) => ctx.db.deleteFrom('signInCodes').where('expiresAt', '<=', ctx.now).execute(),
  },
];
