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
    indexes: [{ on: ['userId', 'id'] }],
  },
};
