// Building blocks for inputs/. A check's `error` is a message code, so form and server say the same thing.
import * as z from 'zod';
import { startOfCityDate } from './city-time.js';
import { isMessage } from './messages.js';
import { MAX_PRICE } from './money.js';
import { parsePhone } from './phones.js';
import { Refusal } from './refusal.js';
import { parseKilometres, parseRupees } from './typed-numbers.js';

// PostgreSQL can store neither NUL nor half a surrogate pair, and no other control character belongs in typed text.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Text that `parse` reads into a value; null from it refuses with `code`. */
export const parsedText = (parse, code) =>
  z
    .string()
    .max(100)
    .transform((typed, context) => {
      const value = parse(typed.trim());
      if (value === null) context.addIssue({ code: 'custom', message: typed.trim() ? code : 'required' });
      return value;
    });

/** Trimmed text, which may be empty. */
export const freeText = (max) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), { error: 'unreadable_text' });

export const text = (max) => freeText(max).min(1);

/** Left out, null and empty all become null. */
export const optionalText = (max) =>
  freeText(max)
    .nullish()
    .transform((value) => value || null);

export const id = text(64);
export const reason = text(300);
export const phone = parsedText(parsePhone, 'phone_invalid');
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });

export const paise = z
  .number()
  .refine(Number.isInteger, { error: 'amount_fractional' })
  .min(0, { error: 'amount_negative' })
  .max(MAX_PRICE, { error: 'amount_too_high' });
export const kilometres = z.int().min(0).max(20_00_000);

// A minus sign is read, so that the refusal can name it as the fault.
function parseSignedRupees(typed) {
  const unsigned = typed.replace(/^[-−]/, '');
  const size = parseRupees(unsigned);
  return size && unsigned !== typed ? -size : size;
}

/** For forms, whose fields hold text: `Rs. 1,499/-` → paise, `45,000 kms` → kilometres. */
export const typedRupees = parsedText(parseSignedRupees, 'amount_unclear').pipe(paise);
export const typedKilometres = parsedText(parseKilometres, 'km_unclear').pipe(kilometres);

const isoDate = z.iso.date();
const isoTime = z.iso.datetime({ offset: true });

/** An ISO time, or a date meaning the start of that day in the city → epoch milliseconds. */
export const time = parsedText((typed) => {
  if (isoDate.safeParse(typed).success) return startOfCityDate(typed);
  return isoTime.safeParse(typed).success ? Date.parse(typed) : null;
}, 'time_unclear');

/** `true` or `false` in a query string. */
export const queryFlag = z.stringbool().default(false);

const LIMIT_CODES = {
  too_small: { string: 'too_short', array: 'too_few', other: 'too_low' },
  too_big: { string: 'too_long', array: 'too_many', other: 'too_high' },
};

function explain(issue) {
  if (isMessage(issue.message)) return [issue.message];
  if (issue.code !== 'custom' && [undefined, null, ''].includes(issue.input)) return ['required'];
  if (issue.code === 'invalid_value') return ['not_an_option', { options: issue.values.join(', ') }];
  if (issue.expected === 'int') return ['not_whole'];
  const codes = LIMIT_CODES[issue.code];
  return codes ? [codes[issue.origin] ?? codes.other, { limit: issue.minimum ?? issue.maximum }] : ['invalid'];
}

/** Checks input against a schema: `{ value }`, or `{ refusals }` naming each field at fault. */
export function checkInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const refusals = result.error.issues.map((issue) => {
    const [code, params] = explain(issue);
    return new Refusal(code, { field: issue.path.join('.') || undefined, params });
  });
  return { refusals };
}
