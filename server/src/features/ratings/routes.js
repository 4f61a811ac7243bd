import { isFinished } from '@doorstep/core/booking-status';
import { rating } from '@doorstep/core/inputs/payments';
import { Refusal } from '@doorstep/core/refusal';
import { CUSTOMER } from '../../platform/http/access.js';
import { lockBooking, saveBooking } from '../bookings/records.js';
import { bookingAnswer, viewBooking } from '../bookings/view.js';
import { countRating } from '../mechanics/ratings.js';

export default [
  {
    method: 'POST',
    url: '/bookings/:id/rating',
    summary: 'Rate a finished job, once',
    access: CUSTOMER,
    body: rating,
    answer: bookingAnswer,
    async handle(ctx, { params, body }) {
      const booking = await lockBooking(ctx, params.id, ['owner']);
      if (!isFinished(booking)) throw new Refusal('rating_too_early');
      if (booking.rating !== null) throw new Refusal('already_rated');
      await countRating(ctx, booking, body.rating);
      return viewBooking(ctx, await saveBooking(ctx, booking, { rating: body.rating, ratingComment: body.comment }));
    },
  },
];
