import { choicesIn, partKey } from '@doorstep/core/items';
import { labourFor } from '@doorstep/core/quote';
import { listServices } from '../catalogue/services.js';
import { lastFittedOn } from './fitted-before.js';

/** The service that suits the car and uses the part with the fewest others, so that a filter is not a full service. */
function serviceFor(item, services) {
  const using = services.filter((service) => service.parts.some((usual) => usual.partId === item.partId));
  return using.sort((a, b) => a.parts.length - b.parts.length)[0];
}

/** What mechanics proposed for a car and its owner declined, newest first, until it is done or dismissed. */
export async function adviceOn(ctx, car) {
  const decided = await ctx.db
    .selectFrom('bookings')
    .innerJoin('lineItems', 'lineItems.bookingId', 'bookings.id')
    .selectAll('lineItems')
    .where('bookings.carId', '=', car.id)
    .where('lineItems.askedAt', 'is not', null)
    .where('lineItems.decidedAt', 'is not', null)
    .orderBy('lineItems.id')
    .execute();
  const declined = choicesIn(decided)
    .filter((options) => options.every((option) => option.approval === 'declined'))
    .map(([first]) => first);
  if (declined.length === 0) return [];

  const [lastFitted, catalogue] = await Promise.all([lastFittedOn(ctx, car.id), listServices(ctx)]);
  const services = catalogue.filter((service) => labourFor(service, car) !== null);
  const latestOfEach = new Map(declined.map((item) => [partKey(item), item]));
  return [...latestOfEach.values()]
    .filter((item) => !item.adviceDismissed && !(lastFitted(item)?.at >= item.decidedAt))
    .sort((a, b) => b.decidedAt - a.decidedAt)
    .map((item) => {
      const service = serviceFor(item, services);
      return { ...item, serviceId: service?.id, serviceName: service?.name };
    });
}
