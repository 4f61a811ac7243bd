import { DECIMAL, FLAG, ID, INTEGER, MONEY, TEXT, TIME, optional, reference, withDefault } from '../tables.js';

export default {
  lineItems: {
    columns: {
      id: ID,
      bookingId: reference('bookings'),
      kind: TEXT,
      name: TEXT,
      price: MONEY,
      approval: TEXT,
      version: INTEGER,
      notFitted: FLAG,
      // Null for a part that came with the booking as an estimate.
      proposedBy: optional(reference('users')),
      proposedAt: TIME,
      decidedAt: optional(TIME),
      partId: optional(TEXT),
      quantity: withDefault(DECIMAL, 1),
      taxCode: optional(TEXT),
      taxRate: optional(INTEGER),
    },
    indexes: [{ on: ['bookingId'] }],
  },
};
