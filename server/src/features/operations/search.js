import { OPEN_STATUSES } from '@doorstep/core/booking-status';
import { DAY, startOfCityDate } from '@doorstep/core/city-time';
import { parsePhone } from '@doorstep/core/phones';
import { parsePlate } from '@doorstep/core/plates';

const idsOf = async (query) => (await query.select('id').execute()).map(({ id }) => id);

function openOn(bookings, cityId, date) {
  const midnight = startOfCityDate(date);
  return bookings
    .where((where) => where.between('slotStart', midnight, midnight + DAY - 1))
    .where('cityId', '=', cityId)
    .where('status', 'in', OPEN_STATUSES);
}

/** The bookings that a phone number (the owner's or the mechanic's), a plate or a reference could mean. */
export async function bookingsMatching(ctx, { q: typed, cityId, date }) {
  const bookings = ctx.db.selectFrom('bookings').selectAll();
  if (!typed) return cityId && date ? openOn(bookings, cityId, date) : bookings;

  const [phone, plate] = [parsePhone(typed), parsePlate(typed)];
  // Looked up first, so that each alternative below is served by an index.
  const userIds = phone ? await idsOf(ctx.db.selectFrom('users').where('phone', '=', phone)) : [];
  const carIds = plate ? await idsOf(ctx.db.selectFrom('cars').where('regKey', '=', plate.key)) : [];
  const reference = typed.toUpperCase().replace(/[\s#-]/g, '');
  return bookings.where((where) =>
    where.or([
      where('reference', '=', reference),
      ...userIds.flatMap((id) => [where('customerId', '=', id), where('mechanicId', '=', id)]),
      ...carIds.map((id) => where('carId', '=', id)),
    ]),
  );
}
