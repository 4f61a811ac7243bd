import * as z from 'zod';
import { DAY, endOfCityDay } from '../city-time.js';
import { id, optionalText, paise, parsedText, reason, text, time } from '../fields.js';
import { MAX_ITEMS } from '../items.js';
import { MAX_PRICE } from '../money.js';
import { MECHANIC_METHODS } from '../payments.js';
import { asciiDigits, parseRupees } from '../typed-numbers.js';
import { parseBankReference } from '../upi.js';

const MAX_EXPORT_SPAN = 366 * DAY;

// A whole bill has many lines, so it may exceed the limit on one price.
const billAmount = z
  .number()
  .refine(Number.isSafeInteger, { error: 'amount_fractional' })
  .min(0, { error: 'amount_negative' })
  .max(MAX_PRICE * (MAX_ITEMS + 2), { error: 'amount_beyond_any_bill' });
const someAmount = billAmount.min(1, { error: 'amount_zero' });
const inRupees = (amount) => parsedText(parseRupees, 'amount_unclear').pipe(amount);
const blankOr = (schema) => z.preprocess((typed) => typed.trim() || undefined, schema.optional());
const bankReference = parsedText((typed) => parseBankReference(asciiDigits(typed)), 'bank_reference_invalid');

export const onlineOrder = z.object({ bookingId: id, retry: z.boolean().default(false) });
export const cashRecord = z.object({ bookingId: id, method: z.enum(MECHANIC_METHODS) });
export const dispute = z.object({ reason });
export const rating = z.object({ rating: z.int().min(1).max(5), comment: optionalText(500) });

// Nothing here is tidied, because the signature covers the values as they were sent.
export const bankNotice = z.object({
  orderRef: z.string().regex(/^[A-Z0-9]{1,35}$/),
  outcome: z.enum(['success', 'failed']),
  amount: someAmount,
  bankReference: z
    .string()
    .regex(/^[A-Za-z0-9]{1,35}$/)
    .optional(),
  signature: z.string().max(200).optional(),
});

/** `part` is how much was received, where that is less than the mechanic recorded. */
export const disputeDecision = z.object({ received: z.boolean(), part: someAmount.optional(), reason });
/** In the form `received` may also be "part", and only then does the amount count. */
export const disputeDecisionForm = z.preprocess(
  (typed) => (typed.received === 'part' ? { ...typed, received: true } : { ...typed, part: undefined }),
  disputeDecision.extend({ part: inRupees(someAmount).optional() }),
);

export const bankMatch = z.object({ bankReference, amount: someAmount.optional() });
export const bankMatchForm = bankMatch.extend({ amount: inRupees(someAmount) });

export const adjustment = z.object({ amount: someAmount, reason });
export const adjustmentForm = adjustment.extend({ amount: inRupees(someAmount) });

/** Without a bank reference, it was cash. */
export const receipt = adjustment.extend({ bankReference: bankReference.optional() });
export const receiptForm = adjustmentForm.extend({ bankReference: blankOr(bankReference) });

/** `amount` is the credit, which may be nothing. */
export const jobClosure = z.object({ amount: billAmount.default(0), reason });
export const jobClosureForm = jobClosure.extend({ amount: inRupees(billAmount) });

export const refundTransfer = z.object({ reference: text(60) });

export const exportRange = z
  .object({ from: time, to: time })
  .refine(({ from, to }) => to >= from && to - from < MAX_EXPORT_SPAN, { path: ['to'], error: 'export_range' });

const COUPON_CODE = /^[A-Z0-9_-]{1,40}$/;
const couponCode = parsedText((typed) => COUPON_CODE.exec(typed.toUpperCase())?.[0] ?? null, 'coupon_code_invalid');

const couponTerms = z.object({
  code: couponCode,
  type: z.enum(['flat', 'percent']),
  value: paise.min(1, { error: 'amount_zero' }),
  maxDiscount: paise.nullish(),
  minOrder: paise.default(0),
  validFrom: time,
  validTo: time,
  perUserLimit: z.int().min(1).max(1000).default(1),
  active: z.boolean().default(true),
});

const withCouponRules = (schema) =>
  schema
    .refine(({ type, value }) => type === 'flat' || (Number.isInteger(value) && value <= 100), {
      path: ['value'],
      error: 'coupon_percent_invalid',
    })
    .refine(({ type, maxDiscount }) => type === 'flat' || maxDiscount !== 0, {
      path: ['maxDiscount'],
      error: 'amount_zero',
    })
    .refine(({ validFrom, validTo }) => endOfCityDay(validTo) >= validFrom, {
      path: ['validTo'],
      error: 'coupon_ends_before_start',
    });

export const newCoupon = withCouponRules(couponTerms);

// A percentage is typed like an amount, so "10" is read as 1000 hundredths.
const hundredths = z
  .string()
  .transform((typed) => typed.replace('%', ''))
  .pipe(inRupees(couponTerms.shape.value));

// The form hides a flat coupon's cap, so whatever was left in that field must not be checked.
const withoutFlatCap = (typed) => (typed.type === 'flat' ? { ...typed, maxDiscount: '' } : typed);

/** The admin's form, whose fields hold text. Gives the body for `newCoupon`, with times as milliseconds. */
export const newCouponForm = withCouponRules(
  z
    .preprocess(
      withoutFlatCap,
      couponTerms.extend({
        value: hundredths,
        maxDiscount: blankOr(inRupees(paise)),
        minOrder: blankOr(inRupees(paise)),
      }),
    )
    .transform((coupon) => (coupon.type === 'flat' ? coupon : { ...coupon, value: coupon.value / 100 })),
);
