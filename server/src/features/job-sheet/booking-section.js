import { isBeforeHandover } from '@doorstep/core/booking-status';
import * as z from 'zod';
import { rowsByParent } from '../../platform/database/rows.js';
import { isoTime, orNull } from '../../platform/http/answers.js';
import { latestOdometer } from '../garage/odometer.js';

const reportAnswer = orNull(
  z.object({
    at: isoTime,
    odometerKm: z.int().nullable(),
    fuelLevel: z.int().nullable(),
    photoIds: z.array(z.string()),
    notes: z.string().nullable(),
  }),
);

export default {
  fields: {
    checklist: z.array(z.object({ name: z.string(), doneAt: orNull(isoTime) })),
    atHandover: reportAnswer,
    atReturn: reportAnswer,
    atCompletion: reportAnswer,
    returnConfirmedAt: orNull(isoTime),
    lastOdometer: orNull(z.object({ km: z.int(), recordedAt: isoTime })),
  },
  async load(ctx, bookings) {
    const started = bookings.filter((booking) => !isBeforeHandover(booking)).map(({ id }) => id);
    const sheetsOf = await rowsByParent(ctx, 'jobSheets', 'id', started);
    // Only for the mechanic who is about to read the odometer, and a mechanic is at one job at a time.
    const atCar = bookings.find(({ status, mechanicId }) => status === 'arrived' && mechanicId === ctx.user.id);
    const reading = atCar && (await latestOdometer(ctx, atCar.carId));
    return (booking) => {
      const [{ ticks, atHandover, atReturn, atCompletion, returnConfirmedAt } = {}] = sheetsOf(booking.id);
      const checklist = booking.service.inclusions.map((name, position) => ({ name, doneAt: ticks?.[position] }));
      const lastOdometer = booking === atCar ? reading : null;
      return { checklist, atHandover, atReturn, atCompletion, returnConfirmedAt, lastOdometer };
    };
  },
};
