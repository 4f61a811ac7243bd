import { ID, JSON_VALUE, TEXT, TIME, optional, reference } from '../tables.js';

export default {
  notices: {
    columns: {
      id: ID,
      userId: reference('users'),
      kind: TEXT,
      params: JSON_VALUE,
      bookingId: optional(TEXT),
      createdAt: TIME,
      readAt: optional(TIME),
    },
    indexes: [{ on: ['userId', 'id'] }, { on: ['userId', 'readAt'], where: `"readAt" is null` }],
  },
  callPins: {
    columns: { pin: ID, bookingId: reference('bookings'), callerId: reference('users'), expiresAt: TIME },
    indexes: [{ on: ['expiresAt'] }],
  },
  // Problem reports and call-backs.
  supportRequests: {
    columns: {
      id: ID,
      kind: TEXT,
      bookingId: reference('bookings'),
      userId: reference('users'),
      topic: optional(TEXT),
      text: optional(TEXT),
      createdAt: TIME,
      resolvedAt: optional(TIME),
      resolution: optional(TEXT),
    },
    indexes: [{ on: ['bookingId'] }, { on: ['userId'] }, { on: ['id'], where: '"resolvedAt" is null' }],
  },
};
