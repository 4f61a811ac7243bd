import { gatewayState } from '../../platform/sms/delivery.js';
import { hasDltIds } from '../../platform/sms/templates.js';
import { readBusiness } from './business.js';

const hasRow = async (ctx, table, values) =>
  Boolean(
    await ctx.db
      .selectFrom(table)
      .select('id')
      .where((where) => where.and(values))
      .limit(1)
      .executeTakeFirst(),
  );

/** What a new company must do before its first booking, in order, and the state of its outside connections. */
export async function setupStatus(ctx) {
  const [business, sms, city, prices, mechanic] = await Promise.all([
    readBusiness(ctx),
    gatewayState(ctx),
    hasRow(ctx, 'cities', { active: true }),
    hasRow(ctx, 'services', { active: true }),
    hasRow(ctx, 'mechanics', { verified: 'verified' }),
  ]);
  const steps = { business: Boolean(business.name), city, prices, mechanic };
  return {
    steps: Object.entries(steps).map(([name, done]) => ({ name, done })),
    business,
    sms: { ...sms, hasDltIds: hasDltIds(ctx.settings.sms) },
    bankNotices: Boolean(ctx.settings.bankNoticeSecret),
    callBridge: Boolean(ctx.settings.callBridgeNumber),
  };
}
