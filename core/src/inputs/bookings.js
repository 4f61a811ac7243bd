import * as z from 'zod';
import { MODES, STATUSES } from '../booking-status.js';
import { freeText, id, kilometres, latitude, longitude, optionalText, paise, text } from '../fields.js';
import { asciiDigits } from '../typed-numbers.js';
import { carReport } from './approvals.js';

export const ADDRESS_LABELS = ['home', 'office', 'other'];

export const newAddress = z.object({
  label: z.enum(ADDRESS_LABELS),
  text: text(300),
  lat: latitude,
  lng: longitude,
  notes: optionalText(300),
});

const order = z.object({ carId: id, serviceId: id, mode: z.enum(MODES) });

export const couponCheck = order.extend({ code: text(40) });

export const quoteRequest = order.extend({ couponCode: optionalText(40), useRewards: z.boolean().default(false) });

export const newBooking = quoteRequest.extend({
  addressId: id,
  timing: z.enum(['instant', 'slot']),
  slotId: id.nullish(),
  payMethod: z.enum(['online', 'after']),
  expectedTotal: z.int().min(0),
  notes: optionalText(500),
});

export const statusChange = z.object({
  status: z.enum(STATUSES),
  handoverCode: freeText(20).transform(asciiDigits).optional(),
  odometerKm: kilometres.nullish(),
  report: carReport.optional(),
  expectedFee: paise.optional(),
  reason: optionalText(300),
  /** An admin cancelling because the customer did not turn up: the fee applies. */
  noShow: z.boolean().default(false),
});

export const rescheduling = z.object({ slotId: id });
