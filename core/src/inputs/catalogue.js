import * as z from 'zod';
import { CAR_CLASSES, FUELS } from '../cars.js';
import { CATEGORIES } from '../categories.js';
import { freeText, id, paise, parsedText, text, typedRupees } from '../fields.js';
import { asciiDigits } from '../typed-numbers.js';

export const MAX_PRICE_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_PRICE_FILE_ROWS = 20_000;
export const PART_GRADES = ['oem', 'aftermarket'];
export const PART_UNITS = ['piece', 'pair', 'set', 'litre', 'can'];

/** A name on one line, with single spaces. */
export const oneLine = (max) =>
  text(max)
    .overwrite((name) =>
      name
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .min(1);
export const serviceName = oneLine(80);

const OTHER_NAMES = { wash: 'washing', tire: 'tyres', batterie: 'battery' };

/** "Periodic service", "Tyre", "Car wash" and "BRAKES" each name a category. */
export function categoryNamed(typed) {
  const singular = (word) => word.replace(/s$/, '');
  const named = (word) => CATEGORIES.find((category) => singular(category) === word || OTHER_NAMES[word] === category);
  return typed
    .toLowerCase()
    .split(/[\s_-]+/)
    .map(singular)
    .map(named)
    .find(Boolean);
}

const byClass = (value) => z.strictObject(Object.fromEntries(CAR_CLASSES.map((carClass) => [carClass, value])));
const fuels = z
  .array(z.enum(FUELS))
  .min(1)
  .overwrite((chosen) => FUELS.filter((fuel) => chosen.includes(fuel)));

/** Null takes a class's price away. In an edit, a class that is left out keeps its price. */
const prices = byClass(paise.nullish());
export const quantity = z.number().min(0.1).max(100).multipleOf(0.01);
export const MAX_LINES = 20;
const lines = z.array(oneLine(120)).max(MAX_LINES);

export const serviceFields = z.object({
  category: z
    .string()
    .overwrite((typed) => typed.trim() && (categoryNamed(typed) ?? 'other'))
    .pipe(z.enum(CATEGORIES)),
  name: serviceName,
  summary: freeText(160),
  durationMin: z.int().min(5).max(1440),
  pickupAllowed: z.boolean(),
  fuels,
  inclusions: lines,
  symptoms: lines,
  parts: z.array(z.object({ partId: id, quantities: byClass(quantity) })).max(MAX_LINES),
  prices,
  active: z.boolean(),
});
export const serviceEdit = serviceFields.partial();
export const newService = serviceEdit.required({ category: true, name: true, durationMin: true, prices: true });

export const partFields = z.object({
  category: z.enum(CATEGORIES),
  name: oneLine(80),
  brand: oneLine(40),
  grade: z.enum(PART_GRADES),
  unit: z.enum(PART_UNITS),
  warrantyMonths: z.int().min(0).max(120),
  taxCode: z
    .string()
    .trim()
    .regex(/^\d{4}(\d\d){0,2}$/, { error: 'tax_code_invalid' }),
  taxRate: z.int().min(0).max(40),
  fuels,
  prices,
  active: z.boolean(),
});
export const partEdit = partFields.partial();

export const carModelFields = z.object({
  make: oneLine(40),
  model: oneLine(60),
  carClass: z.enum(CAR_CLASSES),
  fuels,
  aliases: lines.optional(),
});
export const carModelEdit = carModelFields.partial();

/** An admin's word on an unlisted car: the listed model that it really is, or else its class. */
export const carReview = z.object({ carModelId: id.optional(), carClass: z.enum(CAR_CLASSES).optional() });

export const searchText = freeText(200).default('');

// The same inputs as an editor's form holds them, in text.
const typedNumber = (schema) =>
  parsedText((typed) => (/^\d+(\.\d+)?$/.test(asciiDigits(typed)) ? Number(asciiDigits(typed)) : null), 'invalid').pipe(
    schema,
  );
const typedPrices = byClass(z.preprocess((typed) => typed.trim() || null, typedRupees.nullable()));
const typedLines = z
  .string()
  .transform((typed) => typed.split('\n').filter((line) => line.trim()))
  // A fault in one line belongs beside the whole box.
  .refine((typed) => lines.safeParse(typed).success, { error: 'lines_too_long' });

export const serviceForm = serviceFields.extend({
  durationMin: typedNumber(serviceFields.shape.durationMin),
  inclusions: typedLines,
  symptoms: typedLines,
  parts: z.array(z.object({ partId: id, quantities: byClass(typedNumber(quantity)) })).max(MAX_LINES),
  prices: typedPrices,
});
export const partForm = partFields.extend({
  warrantyMonths: typedNumber(partFields.shape.warrantyMonths),
  taxRate: typedNumber(partFields.shape.taxRate),
  prices: typedPrices,
});
export const carModelForm = carModelFields.extend({ aliases: typedLines });

/** What a new service has until an admin says otherwise. */
export const SERVICE_DEFAULTS = {
  summary: '',
  durationMin: 60,
  pickupAllowed: false,
  fuels: FUELS,
  inclusions: [],
  symptoms: [],
  parts: [],
  prices: {},
  active: true,
  sample: false,
};
