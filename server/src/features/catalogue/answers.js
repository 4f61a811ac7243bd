import * as z from 'zod';
import { isoTime } from '../../platform/http/answers.js';

const text = z.string();
const texts = z.array(text);
const money = z.int();
const byClass = z.record(text, z.number());

export const carModelAnswer = z.object({
  id: text,
  make: text,
  model: text,
  carClass: text,
  fuels: texts,
  aliases: texts,
});

const service = z.object({
  id: text,
  category: text,
  name: text,
  summary: text,
  durationMin: z.int(),
  pickupAllowed: z.boolean(),
  prices: byClass,
  fuels: texts,
  inclusions: texts,
  active: z.boolean(),
  sample: z.boolean(),
});

const partFacts = z.object({
  name: text,
  brand: text,
  grade: text,
  unit: text,
  warrantyMonths: z.int(),
  taxCode: text,
  taxRate: z.int(),
});

export const estimatedPartAnswer = partFacts.extend({
  partId: text,
  quantity: z.number(),
  unitPrice: money,
  price: money,
});

export const pricedServiceAnswer = service.extend({ price: money.nullable() });
export const serviceDetailAnswer = pricedServiceAnswer.extend({ estimatedParts: z.array(estimatedPartAnswer) });
const usualPart = z.object({ partId: text, quantities: byClass });
export const adminServiceAnswer = service.extend({ symptoms: texts, parts: z.array(usualPart) });

export const pricedPartAnswer = partFacts.extend({ id: text, category: text, unitPrice: money });
export const adminPartAnswer = partFacts.extend({
  id: text,
  category: text,
  fuels: texts,
  prices: byClass,
  active: z.boolean(),
  sample: z.boolean(),
});

export const editedServiceAnswer = adminServiceAnswer.extend({
  parts: z.array(usualPart.extend({ part: adminPartAnswer })),
});

const priceMove = z.object({ carClass: text, from: money.nullable(), to: money.nullable() });

export const priceChangeAnswer = priceMove.extend({
  id: text,
  kind: text,
  subjectId: text,
  name: text,
  adminName: text,
  via: text,
  at: isoTime,
});

export const importAnswer = z.object({
  changes: z.array(priceMove.extend({ service: text, category: text, isNew: z.boolean() })),
  digest: text,
  rowCount: z.int(),
  ignoredColumns: texts,
});
