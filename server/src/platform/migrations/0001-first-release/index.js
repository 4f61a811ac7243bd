import { createTables } from '../tables.js';
import accounts from './accounts.js';
import approvals from './approvals.js';
import bookings from './bookings.js';
import catalogue from './catalogue.js';
import cities from './cities.js';
import dispatch from './dispatch.js';
import garage from './garage.js';
import mechanics from './mechanics.js';
import payments from './payments.js';
import platform from './platform.js';
import support from './support.js';

/** A table comes after those that it refers to. */
export const TABLES = {
  ...platform,
  ...cities,
  ...accounts,
  ...catalogue,
  ...garage,
  ...bookings,
  ...mechanics,
  ...dispatch,
  ...approvals,
  ...payments,
  ...support,
};

export const up = (db) => createTables(db, TABLES);
