import { businessDetails } from '@doorstep/core/inputs/business';
import * as z from 'zod';
import { ADMIN, ANYONE } from '../../platform/http/access.js';
import { isoTime, orNull } from '../../platform/http/answers.js';
import { readBusiness, saveBusiness, takesOnlinePayments } from './business.js';
import { setupStatus } from './setup.js';

const maybeText = orNull(z.string());
const businessAnswer = z.object(Object.fromEntries(businessDetails.keyof().options.map((name) => [name, maybeText])));

export default [
  {
    method: 'GET',
    url: '/config',
    summary: 'Read what the app needs to know about this server',
    access: ANYONE,
    answer: z.object({
      demo: z.boolean(),
      onlinePayments: z.boolean(),
      mapTileUrl: maybeText,
      mapCredit: maybeText,
      support: z.object({ name: maybeText, phone: maybeText, email: maybeText }),
    }),
    async handle(ctx) {
      const business = await readBusiness(ctx);
      return {
        demo: ctx.settings.demo,
        onlinePayments: takesOnlinePayments(business),
        mapTileUrl: ctx.settings.mapTileUrl,
        mapCredit: ctx.settings.mapCredit,
        support: { name: business.name, phone: business.supportPhone, email: business.supportEmail },
      };
    },
  },
  {
    method: 'GET',
    url: '/admin/setup',
    summary: 'Read what is left to set up, and how the SMS gateway is doing',
    access: ADMIN,
    answer: z.object({
      steps: z.array(z.object({ name: z.string(), done: z.boolean() })),
      business: businessAnswer,
      sms: z.object({ problem: maybeText, since: orNull(isoTime), waiting: z.int(), hasDltIds: z.boolean() }),
      bankNotices: z.boolean(),
      callBridge: z.boolean(),
    }),
    handle: setupStatus,
  },
  {
    method: 'PUT',
    url: '/admin/business',
    summary: 'Set the business details',
    access: ADMIN,
    body: businessDetails,
    answer: businessAnswer,
    handle: (ctx, { body }) => saveBusiness(ctx, body),
  },
];
