import { BYTES, DECIMAL, FLAG, ID, JSON_VALUE, TEXT, TIME, optional, reference } from '../tables.js';

export default {
  uploads: {
    columns: {
      id: ID,
      ownerId: reference('users'),
      bookingId: optional(reference('bookings')),
      contentType: TEXT,
      bytes: BYTES,
      createdAt: TIME,
    },
    indexes: [{ on: ['ownerId'] }],
  },
  mechanics: {
    columns: {
      // The mechanic's user id.
      id: `${ID} references "users"`,
      cityId: reference('cities'),
      verified: TEXT,
      verifiedAt: optional(TIME),
      licenceExpiresAt: optional(TIME),
      suspended: FLAG,
      skills: JSON_VALUE,
      photoId: optional(reference('uploads')),
      onDuty: FLAG,
      lat: optional(DECIMAL),
      lng: optional(DECIMAL),
      locatedAt: optional(TIME),
    },
    indexes: [{ on: ['cityId'] }],
  },
  jobPositions: {
    columns: { bookingId: `${ID} references "bookings"`, mechanicId: TEXT, lat: DECIMAL, lng: DECIMAL, at: TIME },
  },
};
