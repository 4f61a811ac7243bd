import * as z from 'zod';
import { optionalText, text } from '../fields.js';

export const PROBLEM_TOPICS = ['work', 'damage', 'bill', 'delay', 'conduct', 'other'];

export const problemReport = z.object({ topic: z.enum(PROBLEM_TOPICS), text: text(1000) });

/** What the operator's phone system sends: the keys pressed, and the caller's number unless it was withheld. */
export const pinLookup = z.object({ pin: text(20), from: optionalText(40) });
