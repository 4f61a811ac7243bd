import { MINUTE } from '@doorstep/core/city-time';

export default [
  {
    name: 'forget expired call PINs',
    every: MINUTE,
    run: (ctx) => ctx.db.deleteFrom('callPins').where('expiresAt', '<=', ctx.now).execute(),
  },
];
