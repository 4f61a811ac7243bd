import { randomInt } from 'node:crypto';
import { v7 } from 'uuid';

// No 0, O, 1, I or L, which get mixed up when read out.
const READABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const randomText = (alphabet, length) => Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Ids sort by creation, so lists page by id. */
export const newId = () => v7();
export const randomDigits = (length) => randomText('0123456789', length);
export const readableCode = (length) => randomText(READABLE, length);
