import * as z from 'zod';
import { ANYONE } from '../../platform/http/access.js';
import { orNull } from '../../platform/http/answers.js';
import { readBusiness, takesOnlinePayments } from './business.js';

const maybeText = orNull(z.string());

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
];
