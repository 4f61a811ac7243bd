import { isBeforeHandover } from '@doorstep/core/booking-status';
import * as z from 'zod';
import { rowsByParent } from '../../platform/database/rows.js';
import { isoTime, orNull } from '../../platform/http/answers.js';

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
  },
  async load(ctx, bookings) {
    const started = bookings.filter((booking) => !isBeforeHandover(booking)).map(({ id }) => id);
    const sheetsOf = await rowsByParent(ctx, 'jobSheets', 'id', started);
    return (booking) => {
      const [{ ticks, ...sheet } = {}] = sheetsOf(booking.id);
      const checklist = booking.service.inclusions.map((name, position) => ({ name, doneAt: ticks?.[position] }));
      return { ...sheet, checklist };
    };
  },
};
