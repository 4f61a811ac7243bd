/** What each audited route is called in the log, sometimes by what was sent. The app's `audit.json` words them. */
export const ACTION_NAMES = {
  'POST /admin/admins': 'admin_added',
  'POST /admin/admins/:id/remove': 'admin_removed',
  'PUT /admin/business': 'business_changed',
  'POST /admin/services': 'service_added',
  'PATCH /admin/services/:id': 'service_changed',
  'POST /admin/parts': 'part_added',
  'PATCH /admin/parts/:id': 'part_changed',
  'POST /admin/car-models': 'model_added',
  'PATCH /admin/car-models/:id': 'model_changed',
  'POST /admin/unlisted-cars/:id/review': 'car_reviewed',
  'POST /admin/catalogue/samples': 'samples_loaded',
  'POST /admin/prices/import': 'prices_imported',
  'POST /admin/cities': 'city_added',
  'PATCH /admin/cities/:id': 'city_changed',
  'POST /admin/cities/:id/backdrop': 'backdrop_uploaded',
  'DELETE /admin/cities/:id/backdrop': 'backdrop_removed',
  'PUT /admin/cities/:id/week': 'template_changed',
  'POST /admin/cities/:id/close-day': 'day_closed',
  'POST /admin/cities/:id/reopen-day': 'day_reopened',
  'PATCH /admin/slots/:id': 'capacity_changed',
  'POST /admin/coupons': 'coupon_created',
  'POST /admin/coupons/:id/expire': 'coupon_expired',
  'PATCH /admin/mechanics/:userId': 'mechanic_changed',
  'POST /admin/mechanics/:userId/decision': ({ verified }) => `mechanic_${verified}`,
  'POST /admin/mechanics/:userId/suspension': ({ suspended }) => `mechanic_${suspended ? 'suspended' : 'reinstated'}`,
  'POST /admin/mechanics/:userId/day-off': 'day_off',
  'POST /admin/bookings/:id/offer': 'job_offered',
  'POST /admin/bookings/:id/withdraw-offer': 'offer_withdrawn',
  'POST /admin/bookings/:id/take-back': 'job_taken_back',
  'POST /admin/bookings/:id/pass': 'job_passed',
  'POST /admin/bookings/:id/reschedule': 'booking_moved',
  'PATCH /bookings/:id/status': 'booking_cancelled',
  'POST /admin/bookings/:id/waive-handover': 'handover_waived',
  'POST /bookings/:id/return/confirm': 'car_returned',
  'POST /admin/bookings/:id/close': 'job_closed',
  'POST /admin/bookings/:id/refund': 'refund_given',
  'POST /admin/bookings/:id/waive': 'amount_waived',
  'POST /admin/bookings/:id/receipt': 'payment_recorded',
  'POST /admin/payments/:id/match': 'payment_matched',
  'POST /admin/payments/:id/decision': ({ received, part }) => {
    if (!received) return 'cash_struck_out';
    return part ? 'cash_part_upheld' : 'cash_upheld';
  },
  'POST /admin/refunds/:id/transfer': 'refund_transferred',
  'POST /admin/support/:id/resolve': 'request_resolved',
};

/** An entry outlives its route, and then goes by what was stored. */
export function nameOf({ action, detail }) {
  const name = ACTION_NAMES[action] ?? action;
  return typeof name === 'function' ? name(detail) : name;
}
