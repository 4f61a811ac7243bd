import { insertRow } from '../../platform/database/rows.js';

export const recordJobOdometer = (ctx, booking, km) =>
  insertRow(ctx, 'odometerReadings', {
    carId: booking.carId,
    km,
    source: 'mechanic',
    bookingId: booking.id,
    recordedAt: ctx.now,
  });
