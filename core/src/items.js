// Parts and extra work on a booking. `price` is always the whole line's.
import { isBilled } from './balance.js';
import { cityDate, endOfCityDay, MINUTE, startOfCityDate } from './city-time.js';
import { groupBy } from './group-by.js';
import { sum } from './money.js';

export const ITEM_KINDS = ['part', 'extra'];
export const URGENCIES = ['safety', 'soon', 'optional'];

/** Withdrawn and declined items count too, since they stay in the record. */
export const MAX_ITEMS = 50;
export const MAX_VERSIONS = 10;
export const MAX_PHOTOS = 6;

export const REMIND_AFTER = 5 * MINUTE;
export const ESCALATE_AFTER = 15 * MINUTE;

/** What the owner decides on. A change to any of these makes a new version. */
const TERMS = ['name', 'price', 'quantity', 'reason', 'priceReason', 'urgency', 'essential', 'photoIds'];

export const termsOf = (item) => Object.fromEntries(TERMS.map((term) => [term, item[term]]));

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Each term that differs across `versions`, oldest first, with every value that it has had in turn. */
export function changesAcross(versions) {
  const valuesOf = (term) =>
    versions.map((terms) => terms[term]).filter((value, at, all) => at === 0 || !isSame(value, all[at - 1]));
  return TERMS.map((term) => ({ term, values: valuesOf(term) })).filter(({ values }) => values.length > 1);
}

export const isPending = (item) => item.approval === 'pending';

/** Came with the booking from the price book, and no mechanic has yet said that this car needs it. */
export const isEstimate = (item) => isPending(item) && !item.askedAt;

export const awaitsOwner = (item) => isPending(item) && Boolean(item.askedAt);

export const priceOfQuantity = (unitPrice, quantity) => Math.round(unitPrice * quantity);

/** The price book's figure for the line, or null for an item that is not in the book. */
export const listPriceOf = ({ listUnitPrice, quantity }) =>
  listUnitPrice == null ? null : priceOfQuantity(listUnitPrice, quantity);

/** Below zero for a price under the book's, and null for an item that is not in the book. */
export function aboveList(item) {
  const listPrice = listPriceOf(item);
  return listPrice === null ? null : item.price - listPrice;
}

/** Items grouped with their alternatives. The owner takes at most one of each group. */
export const choicesIn = (items) => [...groupBy(items, (item) => item.choiceId).values()];

/** Where an item stands, in finer terms than `approval`. `items` are all of its booking's. */
export function standingOf(item, items) {
  if (isPending(item)) return isEstimate(item) ? 'estimated' : 'waiting';
  if (item.approval === 'approved') return isBilled(item) ? 'approved' : 'not_fitted';
  const isOutchosen = items.some((other) => other.choiceId === item.choiceId && other.approval === 'approved');
  return isOutchosen ? 'passed_over' : item.approval;
}

/** The most that pending items could add: the dearest option of each choice. */
export const mostStillToAdd = (items) =>
  sum(choicesIn(items.filter(isPending)).map((options) => Math.max(...options.map((option) => option.price))));

/** Two grades or brands of one part share a name, and either one replaces the other. */
export const partKey = ({ name }) => name.toLowerCase().replace(/\s+/g, ' ');

/** The last moment of a warranty that began at `fittedAt`. From 31 August, six months end with February. */
export function warrantyEnd(fittedAt, months) {
  const [year, month, day] = cityDate(fittedAt).split('-').map(Number);
  const lastDay = Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0));
  return endOfCityDay(startOfCityDate(new Date(lastDay).toISOString().slice(0, 10)));
}
