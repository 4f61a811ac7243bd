import * as z from 'zod';
import { CAR_CLASSES, FUELS } from '../cars.js';
import { kilometres, parsedText, time } from '../fields.js';
import { parsePlate } from '../plates.js';
import { oneLine } from './catalogue.js';

const FIRST_YEAR = 1900;

export const newCar = z.object({
  make: oneLine(40),
  model: oneLine(60),
  fuel: z.enum(FUELS),
  year: z.int().min(FIRST_YEAR, { error: 'year_invalid' }),
  regNo: parsedText((typed) => parsePlate(typed)?.regNo ?? null, 'plate_invalid'),
  odometerKm: kilometres,
  /** Counts only for an unlisted model. */
  carClass: z.enum(CAR_CLASSES).nullish(),
});

const confirmCorrection = z.boolean().optional();

export const carEdit = newCar.partial().extend({ confirmCorrection });

export const newReading = z.object({ km: kilometres, recordedAt: time.nullish(), confirmCorrection });

export const readingDecision = z.object({ correct: z.boolean() });
