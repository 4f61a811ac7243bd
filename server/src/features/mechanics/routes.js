import { optionalText, point } from '@doorstep/core/fields';
import { application, decision, dutyChange, mechanicChanges, suspension } from '@doorstep/core/inputs/mechanics';
import * as z from 'zod';
import { updateRow } from '../../platform/database/rows.js';
import { ADMIN, CUSTOMER, MECHANIC } from '../../platform/http/access.js';
import { listOf, nothing, pageQuery } from '../../platform/http/answers.js';
import { apply, refuseUnknownCity } from './applications.js';
import { changeDuty, reportDutyPosition } from './duty.js';
import { GROUPS, listProfiles, profileAnswer, readProfile } from './profiles.js';
import { changeSuspension, decide } from './verification.js';

// An applicant is a customer until approved.
const APPLICANT = [...CUSTOMER, ...MECHANIC];

const changingOwn = (change) => ({
  answer: profileAnswer,
  async handle(ctx, { body }) {
    await change(ctx, body);
    return readProfile(ctx, ctx.user.id);
  },
});

const changingAsAdmin = (change) => ({
  access: ADMIN,
  answer: profileAnswer,
  async handle(ctx, { params, body }) {
    await change(ctx, params.userId, body);
    return readProfile(ctx, params.userId);
  },
});

export default [
  {
    method: 'POST',
    url: '/mechanic/application',
    summary: 'Apply to be a mechanic, or send new documents',
    access: APPLICANT,
    body: application,
    ...changingOwn(apply),
  },
  {
    method: 'GET',
    url: '/mechanic/profile',
    summary: 'Read your application, standing and duty',
    access: APPLICANT,
    answer: profileAnswer,
    handle: (ctx) => readProfile(ctx, ctx.user.id),
  },
  {
    method: 'PUT',
    url: '/mechanic/duty',
    summary: 'Go on or off duty',
    access: MECHANIC,
    body: dutyChange,
    ...changingOwn(changeDuty),
  },
  {
    method: 'POST',
    url: '/mechanic/position',
    summary: 'Report a coarse position while on duty',
    access: MECHANIC,
    body: point,
    answer: nothing,
    storesAnswer: false,
    handle: (ctx, { body }) => reportDutyPosition(ctx, body),
  },
  {
    method: 'GET',
    url: '/admin/mechanics',
    summary: 'List mechanics and applicants',
    access: ADMIN,
    query: pageQuery.extend({ group: z.enum(GROUPS).optional(), q: optionalText(80) }),
    answer: listOf(profileAnswer),
    handle: (ctx, { query }) => listProfiles(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/mechanics/:userId',
    summary: 'Read a mechanic’s profile',
    access: ADMIN,
    answer: profileAnswer,
    handle: (ctx, { params }) => readProfile(ctx, params.userId),
  },
  {
    method: 'PATCH',
    url: '/admin/mechanics/:userId',
    summary: 'Change a mechanic’s city or skills',
    body: mechanicChanges,
    ...changingAsAdmin(async (ctx, userId, changes) => {
      if (changes.cityId) await refuseUnknownCity(ctx, changes.cityId);
      await updateRow(ctx, 'mechanics', userId, changes);
    }),
  },
  {
    method: 'POST',
    url: '/admin/mechanics/:userId/decision',
    summary: 'Approve or reject a mechanic',
    body: decision,
    ...changingAsAdmin(decide),
  },
  {
    method: 'POST',
    url: '/admin/mechanics/:userId/suspension',
    summary: 'Suspend or reinstate a mechanic',
    body: suspension,
    ...changingAsAdmin(changeSuspension),
  },
];
