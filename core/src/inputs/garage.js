import * as z from 'zod';
import { CAR_CLASSES, FUELS } from '../cars.js';
import { kilometres, parsedText, time, typedKilometres } from '../fields.js';
import { parsePlate } from '../plates.js';
import { asciiDigits } from '../typed-numbers.js';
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

// The same inputs as a form holds them, in text.
const typedYear = parsedText((typed) => Number(asciiDigits(typed)) || null, 'year_invalid').pipe(newCar.shape.year);
export const carForm = newCar.extend({ year: typedYear, odometerKm: typedKilometres });
export const readingForm = z.object({ km: typedKilometres, recordedAt: z.iso.date() });

export const readingDecision = z.object({ correct: z.boolean() });
