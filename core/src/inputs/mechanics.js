import * as z from 'zod';
import { CATEGORIES } from '../categories.js';
import { id, latitude, longitude, optionalText, point, reason, text, time } from '../fields.js';

const skills = z
  .array(z.enum(CATEGORIES))
  .min(1)
  .max(100)
  .transform((chosen) => CATEGORIES.filter((category) => chosen.includes(category)));

export const application = z.object({
  cityId: id,
  skills: skills.default(CATEGORIES),
  photoId: id,
  idDocumentId: id,
  licenceId: id,
});

export const decision = z.object({
  verified: z.enum(['verified', 'rejected']),
  reason: optionalText(300),
  licenceExpiresAt: time.nullish(),
  /** The application that was on screen. If a newer one has come since, the decision is refused. */
  appliedAt: time.nullish(),
});

/** An admin's form always asks for the expiry, and sends the date as it was chosen. */
export const approvalForm = z.object({ licenceExpiresAt: text(10) });

export const suspension = z.object({ suspended: z.boolean(), reason });

export const mechanicChanges = z.object({ cityId: id.optional(), skills: skills.optional() });

export const dutyChange = z
  .object({ onDuty: z.boolean(), lat: latitude.nullish(), lng: longitude.nullish() })
  .refine(({ lat, lng }) => lat == null || lng != null, { path: ['lng'], error: 'required' })
  .refine(({ lat, lng }) => lng == null || lat != null, { path: ['lat'], error: 'required' });

export const jobFix = point.extend({ at: time });
