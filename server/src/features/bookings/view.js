import { amountDue } from '@doorstep/core/balance';
import { isCancellable, isOngoing, MODES, STATUSES } from '@doorstep/core/booking-status';
import { cancellationTerms } from '@doorstep/core/cancellation';
import * as z from 'zod';
import { isoTime, orNull } from '../../platform/http/answers.js';
import approvalsSection from '../approvals/booking-section.js';
import jobSheetSection from '../job-sheet/booking-section.js';
import mechanicSection from '../mechanics/booking-section.js';
import paymentsSection from '../payments/booking-section.js';
import { partIn } from './records.js';

// A section is another feature's share of a booking's answer: its `fields`, and `load(ctx, bookings)`,
// which reads for all of them at once and gives a function from (booking, part) to those fields.
const SECTIONS = [approvalsSection, jobSheetSection, mechanicSection, paymentsSection];

const text = z.string();
const money = z.int();

export const carCopy = z.object({ make: text, model: text, fuel: text, year: z.int(), regNo: text, carClass: text });
export const serviceCopy = z.object({ name: text, category: text, durationMin: z.int(), inclusions: z.array(text) });

export const bookingAnswer = z.object({
  id: text,
  reference: text,
  customerId: text,
  customerName: text,
  carId: text,
  serviceId: text,
  cityId: text,
  addressId: text,
  mechanicId: text.nullable(),
  mode: z.enum(MODES),
  timing: text,
  slotId: text.nullable(),
  slotStart: isoTime.nullable(),
  slotEnd: isoTime.nullable(),
  status: z.enum(STATUSES),
  revision: z.int(),
  steps: z.array(z.object({ name: text, at: isoTime, reason: text.optional() })),
  notes: orNull(text),
  createdAt: isoTime,
  car: carCopy,
  service: serviceCopy,
  address: z.object({
    area: text,
    label: orNull(text),
    text: orNull(text),
    notes: orNull(text),
    lat: orNull(z.number()),
    lng: orNull(z.number()),
  }),
  labour: money,
  pickupFee: money,
  couponCode: text.nullable(),
  discount: money,
  rewardUsed: money,
  total: money,
  fee: money,
  credit: money,
  received: money,
  refunded: money,
  due: money,
  payMethod: text,
  paymentStatus: text,
  handoverCode: text.optional(),
  handoverTries: z.int(),
  handoverWaived: z.boolean(),
  returnPending: z.boolean(),
  cancellationFee: money.optional(),
  cancellationWaiver: text.nullish(),
  rating: z.int().nullable(),
  ...Object.assign({}, ...SECTIONS.map((section) => section.fields)),
});

/** A mechanic has the address and the owner's notes from accepting until the job closes, and otherwise the area. */
export const withPlaceFor = (part, booking) =>
  part === 'mechanic' && isOngoing(booking)
    ? booking
    : { ...booking, address: { area: booking.address.area }, notes: null };

function seenAs(part, { handoverCode, ...booking }, now) {
  const view = { ...booking, due: amountDue(booking) };
  if (part === 'owner') {
    const { fee, waiver } = isCancellable(booking) ? cancellationTerms(booking, now) : { fee: 0, waiver: null };
    return { ...view, handoverCode, cancellationFee: fee, cancellationWaiver: waiver };
  }
  return part === 'admin' ? view : withPlaceFor(part, view);
}

/** Bookings as the caller may see them, ready for `bookingAnswer`. */
export async function viewBookings(ctx, bookings) {
  const sections = await Promise.all(SECTIONS.map((section) => section.load(ctx, bookings)));
  return bookings.map((booking) => {
    const part = partIn(booking, ctx.user);
    return Object.assign(seenAs(part, booking, ctx.now), ...sections.map((fieldsOf) => fieldsOf(booking, part)));
  });
}

export const viewBooking = async (ctx, booking) => (await viewBookings(ctx, [booking]))[0];
