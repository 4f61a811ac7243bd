import { ID, INTEGER, JSON_VALUE, TEXT, TIME, optional, withDefault } from '../tables.js';

export default {
  secrets: { columns: { name: ID, value: TEXT } },
  facts: { columns: { name: ID, value: JSON_VALUE } },
  business: { columns: { id: ID, details: JSON_VALUE } },
  idempotencyKeys: {
    columns: { userId: TEXT, key: TEXT, fingerprint: TEXT, answer: TEXT, createdAt: TIME },
    primaryKey: ['userId', 'key'],
    indexes: [{ on: ['createdAt'] }],
  },
  rateEvents: {
    columns: { id: ID, key: TEXT, expiresAt: TIME },
    indexes: [{ on: ['key', 'expiresAt'] }, { on: ['expiresAt'] }],
  },
  smsOutbox: {
    columns: {
      id: ID,
      phone: TEXT,
      template: TEXT,
      sealedParams: TEXT,
      attempts: withDefault(INTEGER, 0),
      nextAttemptAt: TIME,
      expiresAt: TIME,
      createdAt: TIME,
    },
    indexes: [{ on: ['phone'] }, { on: ['nextAttemptAt'] }, { on: ['expiresAt'] }],
  },
  adminActions: {
    columns: {
      id: ID,
      adminId: TEXT,
      action: TEXT,
      subjectId: optional(TEXT),
      detail: JSON_VALUE,
      reason: optional(TEXT),
      at: TIME,
    },
    indexes: [{ on: ['subjectId'] }, { on: ['adminId'] }],
  },
};
