import * as z from 'zod';
import { isoTime, listOf, orNull } from '../../platform/http/answers.js';
import { bookingAnswer } from '../bookings/view.js';
import { ATTENTION_KINDS } from './attention.js';

const text = z.string();
const someone = z.object({ mechanicId: text, mechanicName: text, photoId: orNull(text) });
const headline = z.object({ bookingId: text, status: text, reference: text, service: text, area: text });

export const offerAnswer = z.object({ id: text, bookingId: text, mechanicId: text, expiresAt: isoTime });
const liveOffer = orNull(offerAnswer.extend({ mechanicName: text, adminId: text.nullable() }));

const candidate = someone.extend({
  distanceKm: z.number().nullable(),
  arriveAt: isoTime,
  late: z.boolean(),
  busyUntil: isoTime.nullable(),
  freeUntil: isoTime.nullable(),
  jobsThatDay: z.int(),
});

export const boardListAnswer = listOf(
  bookingAnswer.extend({
    arriveBy: isoTime,
    offerFrom: isoTime,
    offerDueAt: isoTime,
    offer: liveOffer,
    best: orNull(candidate),
  }),
);

export const candidatesAnswer = z.object({
  booking: bookingAnswer,
  move: z.enum(['offer', 'reassign', 'pass']).nullable(),
  arriveBy: isoTime,
  offer: liveOffer,
  candidates: z.array(candidate),
  ruledOut: z.array(
    someone.extend({ reason: text, until: orNull(isoTime), arriveAt: orNull(isoTime), canOverrule: z.boolean() }),
  ),
});

const stop = z.object({
  bookingId: text,
  status: text,
  service: text,
  area: text.optional(),
  leaveAt: isoTime,
  arriveAt: isoTime,
  endAt: isoTime,
  late: z.boolean().optional(),
});

export const overviewAnswer = z.object({
  autoDispatch: z.boolean(),
  counts: z.object({ unassigned: z.int(), assigned: z.int(), attention: z.int() }),
  attention: z.array(
    headline.extend({
      kind: z.enum(ATTENTION_KINDS),
      mechanicName: orNull(text),
      since: isoTime.nullable(),
      expectedAt: orNull(isoTime),
    }),
  ),
  mechanics: z.array(
    z.object({
      id: text,
      name: text,
      photoId: text.nullable(),
      state: z.enum(['free', 'working', 'silent', 'off_duty', 'barred']),
      onDuty: z.boolean(),
      position: z.object({ lat: z.number(), lng: z.number(), at: isoTime }).nullable(),
      stops: z.array(stop),
    }),
  ),
  pins: z.array(headline.extend({ lat: z.number(), lng: z.number() })),
});
