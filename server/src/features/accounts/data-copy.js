import { findRow } from '../../platform/database/rows.js';
import { bookingAnswer, viewBookings } from '../bookings/view.js';
import { userAnswer } from './users.js';

const isTime = (key, value) => typeof value === 'number' && /^at$|At$/.test(key);
const readable = (key, value) => (isTime(key, value) ? new Date(value).toISOString() : value);

/** All that is held about the caller, as JSON that a person can read. It holds nothing of anyone else's. */
export async function copyOfMyData(ctx) {
  const { id } = ctx.user;
  const rowsOf = (table, column) => ctx.db.selectFrom(table).selectAll().where(column, '=', id).orderBy('id').execute();
  const columnsOf = (table, column, names) =>
    ctx.db.selectFrom(table).select(names).where(column, '=', id).orderBy('id').execute();
  const ownCars = ctx.db.selectFrom('cars').select('id').where('ownerId', '=', id);

  const copy = {
    madeAt: ctx.now,
    note: 'Amounts are in paise: 100 paise make a rupee.',
    profile: userAnswer.parse(await findRow(ctx, 'users', id)),
    cars: await rowsOf('cars', 'ownerId'),
    odometerReadings: await ctx.db.selectFrom('odometerReadings').selectAll().where('carId', 'in', ownCars).execute(),
    addresses: await rowsOf('addresses', 'userId'),
    bookings: bookingAnswer.array().parse(await viewBookings(ctx, await rowsOf('bookings', 'customerId'))),
    rewards: await columnsOf('rewardEntries', 'userId', ['amount', 'reason', 'at']),
    notices: await rowsOf('notices', 'userId'),
    reportsAndCallBacks: await rowsOf('supportRequests', 'userId'),
    waitingLists: await columnsOf('cityWaitlist', 'userId', ['cityName', 'createdAt', 'toldAt']),
    uploads: await columnsOf('uploads', 'ownerId', ['id', 'purpose', 'contentType', 'createdAt']),
    mechanicProfile: await findRow(ctx, 'mechanics', id),
    jobs: await columnsOf('bookings', 'mechanicId', ['reference', 'status', 'rating', 'createdAt']),
  };
  return JSON.stringify(copy, readable, 2);
}
