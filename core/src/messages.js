import { createInstance } from 'i18next';
import { cityDate } from './city-time.js';
import accounts from './messages/accounts.js';
import approvals from './messages/approvals.js';
import bookings from './messages/bookings.js';
import business from './messages/business.js';
import catalogue from './messages/catalogue.js';
import common from './messages/common.js';
import dispatch from './messages/dispatch.js';
import garage from './messages/garage.js';
import mechanics from './messages/mechanics.js';
import operations from './messages/operations.js';
import payments from './messages/payments.js';
import support from './messages/support.js';
import { formatMoney } from './money.js';

export const LANGUAGES = ['en', 'hi'];

/** Refusals and notices, by area. Each entry has `en` and `hi`; a refusal has a `status`, 422 unless stated. */
export const MESSAGE_AREAS = [
  accounts,
  approvals,
  bookings,
  business,
  catalogue,
  common,
  dispatch,
  garage,
  mechanics,
  operations,
  payments,
  support,
];

const entries = Object.assign({}, ...MESSAGE_AREAS);
const sentencesIn = (language) =>
  Object.fromEntries(Object.entries(entries).map(([code, entry]) => [code, entry[language]]));

const i18n = createInstance();
i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: sentencesIn(language) }])),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('money', formatMoney);
i18n.services.formatter.add('date', (time, language) =>
  new Date(cityDate(time)).toLocaleDateString(`${language}-IN`, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  }),
);

export const isMessage = (code) => Object.hasOwn(entries, code);
export const statusFor = (code) => entries[code].status ?? 422;
export const messageFor = (code, params, language) => i18n.t(code, { replace: params, lng: language });
