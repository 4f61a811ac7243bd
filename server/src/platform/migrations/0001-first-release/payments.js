import { FLAG, ID, INTEGER, MONEY, TEXT, TIME, optional, reference } from '../tables.js';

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
    },
    indexes: [{ on: ['bookingId'] }, { on: ['orderRef'], unique: true }],
  },
  refunds: {
    columns: {
      id: ID,
      bookingId: reference('bookings'),
      amount: MONEY,
      createdAt: TIME,
      transferredAt: optional(TIME),
    },
    indexes: [{ on: ['bookingId'] }],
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
    indexes: [{ on: ['code'], unique: true }],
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
    indexes: [{ on: ['userId', 'id'] }],
  },
};
