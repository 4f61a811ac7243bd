import { DECIMAL, FLAG, ID, INTEGER, JSON_VALUE, MONEY, TEXT, TIME, optional, reference } from '../tables.js';

export default {
  lineItems: {
    columns: {
      id: ID,
      bookingId: reference('bookings'),
      // Alternatives share the id of the first of them.
      choiceId: TEXT,
      kind: TEXT,
      approval: TEXT,
      version: INTEGER,
      notFitted: FLAG,
      // Only ever appended to: who did what and when, with the terms as they then stood.
      history: JSON_VALUE,

      name: TEXT,
      price: MONEY,
      quantity: DECIMAL,
      reason: optional(TEXT),
      priceReason: optional(TEXT),
      urgency: optional(TEXT),
      essential: FLAG,
      photoIds: JSON_VALUE,

      // Copies from the price book and the car's past, as the owner saw them.
      partId: optional(TEXT),
      brand: optional(TEXT),
      grade: optional(TEXT),
      unit: optional(TEXT),
      warrantyMonths: optional(INTEGER),
      listUnitPrice: optional(MONEY),
      taxCode: optional(TEXT),
      taxRate: optional(INTEGER),
      lastFitted: optional(JSON_VALUE),

      proposedAt: TIME,
      // Both are null for an estimate until a mechanic confirms it.
      proposedBy: optional(reference('users')),
      askedAt: optional(TIME),
      remindedAt: optional(TIME),
      decidedAt: optional(TIME),
      adviceDismissed: FLAG,
    },
    checks: ['price >= 0'],
    indexes: [
      { on: ['bookingId'] },
      { on: ['choiceId'], unique: true, where: `approval = 'approved'` },
      { on: ['approval', 'askedAt'], where: '"askedAt" is not null' },
      { on: ['proposedBy', 'askedAt', 'id'], where: '"proposedBy" is not null' },
    ],
  },
  jobSheets: {
    columns: {
      id: `${ID} references "bookings"`,
      // When each of the service's inclusions was ticked, by its position.
      ticks: optional(JSON_VALUE),
      atHandover: optional(JSON_VALUE),
      atReturn: optional(JSON_VALUE),
      atCompletion: optional(JSON_VALUE),
      returnConfirmedAt: optional(TIME),
    },
  },
};
