import * as z from 'zod';
import { freeText, id, kilometres, optionalText, paise, typedKilometres, typedRupees } from '../fields.js';
import { ITEM_KINDS, MAX_PHOTOS, URGENCIES } from '../items.js';
import { FUEL_LEVELS } from '../job-sheet.js';
import { asciiDigits } from '../typed-numbers.js';
import { oneLine, quantity } from './catalogue.js';

const photoIds = z.array(id).max(MAX_PHOTOS);

const terms = z.object({
  // A name made of invisible characters would put a blank line on the bill.
  name: oneLine(80).refine((name) => /[\p{L}\p{N}]/u.test(name), { error: 'required' }),
  price: paise,
  quantity,
  reason: optionalText(300),
  priceReason: optionalText(300),
  urgency: z.enum(URGENCIES).nullable(),
  /** The booked job can't be finished without it. */
  essential: z.boolean(),
  photoIds,
});

export const newItem = terms.partial({ urgency: true, essential: true, photoIds: true }).extend({
  quantity: quantity.default(1),
  kind: z.enum(ITEM_KINDS),
  partId: id.nullish(),
  /** A pending item that this one may be taken in place of. */
  alternativeTo: id.nullish(),
});

/** The owner sends `approval`. The mechanic sends new terms, nothing to confirm an estimate, or `withdrawn`. */
export const itemChange = terms.partial().extend({
  reason: optionalText(300).optional(),
  priceReason: optionalText(300).optional(),
  approval: z.enum(['approved', 'declined', 'withdrawn']).optional(),
  version: z.int().min(1),
});

export const itemForm = terms.extend({ price: typedRupees });

/** What the mechanic sees of the car at a handover, at its return, or when the work is done. */
export const carReport = z.object({
  fuelLevel: z.literal(FUEL_LEVELS).nullish(),
  photoIds: photoIds.default([]),
  notes: optionalText(500),
});

export const carReturn = z.object({ odometerKm: kilometres.nullish(), report: carReport.optional() });

export const checklistTick = z.object({ done: z.boolean() });

export const HANDOVER_CODE = /^\d{4}$/;

const typedCode = freeText(20)
  .transform((code) => asciiDigits(code).replaceAll(' ', ''))
  .refine((code) => HANDOVER_CODE.test(code), { error: 'handover_code_required' });

/** The form at either end of a job. A dead dashboard has no odometer or gauge to read, and the job goes on. */
export function carForm({ needsCode, needsFuel }) {
  const always = carReport.omit({ fuelLevel: true }).extend(needsCode ? { handoverCode: typedCode } : {});
  const dials = { odometerKm: typedKilometres, ...(needsFuel && { fuelLevel: z.literal(FUEL_LEVELS) }) };
  return z.discriminatedUnion('dashboardDead', [
    always.extend({ dashboardDead: z.literal(false), ...dials }),
    always.extend({ dashboardDead: z.literal(true) }),
  ]);
}

/** The odometer is a second chance here, for a dashboard that the job brought back to life. */
export const completionForm = carReport.extend({
  odometerKm: z.preprocess((typed) => typed.trim() || null, typedKilometres.nullable()),
});
