import {
  BYTES,
  DECIMAL,
  FLAG,
  ID,
  INTEGER,
  JSON_VALUE,
  TEXT,
  TIME,
  optional,
  reference,
  withDefault,
} from '../tables.js';

export default {
  uploads: {
    columns: {
      id: ID,
      ownerId: reference('users'),
      // 'portrait', 'document' or 'booking', which settles who may read it. Null until it is used.
      purpose: optional(TEXT),
      bookingId: optional(reference('bookings')),
      contentType: TEXT,
      createdAt: TIME,
      bytes: BYTES,
    },
    indexes: [{ on: ['ownerId', 'purpose'] }, { on: ['bookingId'] }, { on: ['createdAt'], where: '"purpose" is null' }],
  },
  mechanics: {
    columns: {
      // The mechanic's user id.
      id: `${ID} references "users"`,
      cityId: reference('cities'),
      skills: JSON_VALUE,
      photoId: optional(reference('uploads')),
      idDocumentId: optional(reference('uploads')),
      licenceId: optional(reference('uploads')),
      appliedAt: optional(TIME),

      verified: TEXT,
      verifiedAt: optional(TIME),
      licenceExpiresAt: optional(TIME),
      rejectionReason: optional(TEXT),
      suspended: FLAG,
      suspensionReason: optional(TEXT),
      ratingSum: withDefault(INTEGER, 0),
      ratingCount: withDefault(INTEGER, 0),

      // Only the latest position is kept. It is precise when it was taken for a job, and coarse otherwise.
      onDuty: FLAG,
      lat: optional(DECIMAL),
      lng: optional(DECIMAL),
      locatedAt: optional(TIME),
      positionJobId: optional(TEXT),
      // By the phone's clock: that position's stamp, then the last post's, with when it reached us.
      phoneAt: optional(TIME),
      heardPhoneAt: optional(TIME),
      heardAt: optional(TIME),
    },
    indexes: [
      { on: ['cityId'] },
      { on: ['verified', 'id'] },
      { on: ['photoId'] },
      { on: ['idDocumentId'] },
      { on: ['licenceId'] },
    ],
  },
};
