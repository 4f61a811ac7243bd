import * as z from 'zod';
import { id, optionalText, parsedText, phone, point, reason, text } from '../fields.js';
import { parseGstin } from '../gstin.js';
import { MAX_SEATS, SLOT_START_HOURS } from '../slots.js';
import { asciiDigits } from '../typed-numbers.js';
import { personName } from './accounts.js';

export const MAX_LOCALITIES = 200;
export const MAX_BACKDROP_BYTES = 5_000_000;

const radiusKm = z.number().min(1).max(100);
const seats = z.int().min(0).max(MAX_SEATS);
const date = z.iso.date({ error: 'date_unclear' });

const cityDetails = z.object({
  name: text(60),
  center: point,
  radiusKm,
  active: z.boolean(),
  autoDispatch: z.boolean().optional(),
  gstin: optionalText(100).pipe(parsedText(parseGstin, 'gstin_invalid').nullable()).optional(),
  backdropCredit: optionalText(120).optional(),
  localities: z
    .array(point.extend({ name: text(60) }))
    .max(MAX_LOCALITIES)
    .optional(),
});

export const newCity = cityDetails;
export const cityChange = cityDetails.partial();

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const COORDINATES = new RegExp(String.raw`^\(?${DECIMAL}°?\s*N?[,\s]\s*${DECIMAL}°?\s*E?\)?$`, 'i');
const DISTANCE = new RegExp(String.raw`^${DECIMAL}\s*(?:kms?)?$`, 'i');

/** `12.9716, 77.5946`, or `12.97° N, 77.59° E` as a search engine gives it → a point, or null. */
export function parseCoordinates(typed) {
  const [, lat, lng] = COORDINATES.exec(asciiDigits(typed).trim()) ?? [];
  return point.safeParse({ lat: Number(lat), lng: Number(lng) }).data ?? null;
}

export const parseRadius = (typed) =>
  radiusKm.safeParse(Number(DISTANCE.exec(asciiDigits(typed).trim())?.[1])).data ?? null;

/** The same city, as the form's fields hold it. */
export const typedCity = cityDetails.extend({
  center: parsedText(parseCoordinates, 'coordinates_unclear'),
  radiusKm: parsedText(parseRadius, 'radius_unclear'),
});

export const slotChange = z.object({ capacity: seats });
export const weeklyTemplate = z.object({
  weeklyCapacity: z.array(z.array(seats).length(SLOT_START_HOURS.length)).length(7),
});
export const closedDay = z.object({ date, reason });
/** `until` is the last day off. Without it, that is today. */
export const timeOff = z.object({ until: date.optional(), reason });

export const bookingSearch = z.object({
  q: optionalText(60),
  cityId: id.optional(),
  date: date.optional(),
  cursor: id.optional(),
});
export const newAdmin = z.object({ phone, name: personName });
