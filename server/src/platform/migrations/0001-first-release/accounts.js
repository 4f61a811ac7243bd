import { ID, MONEY, TEXT, TIME, optional, reference, withDefault } from '../tables.js';

export default {
  users: {
    columns: {
      id: ID,
      phone: optional(TEXT),
      // Outlives a deleted account, so that signing up again earns no second reward or coupon use.
      phoneHash: TEXT,
      name: TEXT,
      role: TEXT,
      language: TEXT,
      cityId: optional(reference('cities')),
      defaultCarId: optional(TEXT),
      referralCode: TEXT,
      referredBy: optional(reference('users')),
      rewardBalance: withDefault(MONEY, 0),
      createdAt: TIME,
      deletedAt: optional(TIME),
    },
    indexes: [
      { on: ['phone'], unique: true },
      { on: ['phoneHash'] },
      { on: ['referralCode'], unique: true },
      { on: ['role'] },
    ],
  },
  sessions: {
    columns: { tokenHash: ID, userId: reference('users'), createdAt: TIME },
    indexes: [{ on: ['userId'] }],
  },
  signInCodes: {
    columns: { phoneHash: ID, codeHash: TEXT, expiresAt: TIME, spentBy: optional(TEXT) },
    indexes: [{ on: ['expiresAt'] }],
  },
  cityWaitlist: {
    columns: {
      id: ID,
      userId: reference('users'),
      cityName: TEXT,
      cityKey: TEXT,
      createdAt: TIME,
      toldAt: optional(TIME),
    },
    indexes: [{ on: ['cityKey', 'userId'], unique: true }, { on: ['userId'] }],
  },
};
