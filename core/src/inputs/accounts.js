import * as z from 'zod';
import { id, optionalText, parsedText, phone, text } from '../fields.js';
import { LANGUAGES } from '../messages.js';
import { asciiDigits } from '../typed-numbers.js';

const NAME_LENGTH = 80;
const sixDigits = (typed) => /^\d{6}$/.exec(asciiDigits(typed).replace(/[\s-]/g, ''))?.[0] ?? null;

export const personName = text(NAME_LENGTH);

export const codeRequest = z.object({ phone });

export const signIn = z.object({
  phone,
  code: parsedText(sixDigits, 'code_invalid'),
  name: optionalText(NAME_LENGTH),
  referralCode: optionalText(40).transform((code) => code?.toUpperCase().replace(/[\s-]/g, '')),
});

export const profileChange = z
  .object({ name: personName, cityId: id, defaultCarId: id, language: z.enum(LANGUAGES) })
  .partial();

export const waitlistRequest = z.object({ cityName: text(60) });
