import { FLAG, ID, INTEGER, JSON_VALUE, MONEY, TEXT, TIME, optional, reference } from '../tables.js';

export default {
  payments: {
    columns: {
      id: ID,
      bookingId: reference('bookings'),
      orderRef: TEXT,
      amount: MONEY,
      status: TEXT,
      method: TEXT,
      createdAt: TIME,
      settledAt: optional(TIME),
      upiLink: optional(TEXT),
      bankReference: optional(TEXT),
      mechanicId: optional(reference('users')),
      disputeReason: optional(TEXT),
    },
    checks: ['amount > 0'],
    indexes: [
      { on: ['bookingId'] },
      { on: ['orderRef'], unique: true },
      { on: ['bankReference'], unique: true, where: '"bankReference" is not null' },
      { on: ['status', 'id'] },
      { on: ['createdAt'] },
    ],
  },
  refunds: {
    columns: {
      id: ID,
      bookingId: reference('bookings'),
      amount: MONEY,
      // An admin's words. Null when the refund is simply more than was owed.
      reason: optional(TEXT),
      createdAt: TIME,
      transferredAt: optional(TIME),
      transferReference: optional(TEXT),
    },
    checks: ['amount > 0'],
    indexes: [{ on: ['bookingId'] }, { on: ['transferredAt', 'id'] }],
  },
  // Invoices and credit notes. `document` is all that the PDF shows, and a row never changes.
  invoices: {
    columns: {
      id: ID,
      bookingId: reference('bookings'),
      kind: TEXT,
      serial: TEXT,
      total: MONEY,
      issuedAt: TIME,
      document: JSON_VALUE,
    },
    indexes: [{ on: ['bookingId'] }, { on: ['serial'], unique: true }, { on: ['issuedAt', 'id'] }],
  },
  invoiceSeries: {
    columns: { kind: TEXT, year: TEXT, issued: INTEGER },
    primaryKey: ['kind', 'year'],
  },
  coupons: {
    columns: {
      id: ID,
      code: TEXT,
      type: TEXT,
      value: MONEY,
      maxDiscount: optional(MONEY),
      minOrder: MONEY,
      validFrom: TIME,
      validTo: TIME,
      perUserLimit: INTEGER,
      active: FLAG,
    },
    indexes: [{ on: ['code'], unique: true }, { on: ['validTo'] }],
  },
  couponUses: {
    columns: { bookingId: `${ID} references "bookings"`, couponId: reference('coupons'), phoneHash: TEXT },
    indexes: [{ on: ['couponId', 'phoneHash'] }],
  },
  rewardEntries: {
    columns: {
      id: ID,
      userId: reference('users'),
      amount: MONEY,
      reason: TEXT,
      bookingId: optional(reference('bookings')),
      at: TIME,
    },
    indexes: [{ on: ['userId', 'id'] }, { on: ['bookingId'] }],
  },
  // Each phone number's first paid booking, which is the only one that can earn a referral reward.
  firstPaidBookings: {
    columns: { phoneHash: ID, bookingId: reference('bookings'), referrerId: optional(TEXT), reversed: FLAG },
    indexes: [{ on: ['bookingId'] }],
  },
};
