import * as z from 'zod';
import { id, reason } from '../fields.js';

const overrule = z.boolean().default(false);

/** `replaces` names another admin's live offer that this one should withdraw. */
export const newOffer = z.object({ mechanicId: id, overrule: z.boolean().optional(), replaces: id.optional() });
/** With `offerId`, a newer offer that the admin has not seen is left alone. */
export const withdrawal = z.object({ offerId: id.optional() });
export const givingBack = z.object({ reason });
/** With `mechanicId`, the job is offered to that mechanic in the same step. */
export const takingBack = z.object({ reason, mechanicId: id.optional(), overrule });
export const passingOn = z.object({ reason, mechanicId: id, overrule });
