import { Refusal } from '@doorstep/core/refusal';
import { findRow, insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { lockOwnUpload, markUploads } from '../uploads/uploads.js';
import { activeJobIdOf, endDuty, NO_POSITION } from './duty.js';

const papersOf = (ctx, userId) =>
  ctx.db.deleteFrom('uploads').where('ownerId', '=', userId).where('purpose', 'in', ['portrait', 'document']);

export async function refuseUnknownCity(ctx, cityId) {
  if (!(await findRow(ctx, 'cities', cityId))) throw new Refusal('not_found', { field: 'cityId' });
}

async function claimPapers(ctx, papers) {
  const uploads = {};
  for (const [field, id] of Object.entries(papers)) {
    uploads[field] = await lockOwnUpload(ctx, id, { field, picture: field === 'photoId' });
    if (uploads[field].purpose === 'booking') throw new Refusal('upload_in_use', { field });
  }
  // A file that has ever been given as a document is never shown to customers as the portrait.
  await markUploads(ctx, [papers.photoId], { purpose: uploads.photoId.purpose ?? 'portrait' });
  await markUploads(ctx, [papers.idDocumentId, papers.licenceId], { purpose: 'document' });
}

/** A first application or a new one. Either way it waits for an admin, and no work comes meanwhile. */
export async function apply(ctx, { cityId, skills, ...papers }) {
  const { id } = ctx.user;
  const earlier = await lockRow(ctx, 'mechanics', id);
  if (earlier && (await activeJobIdOf(ctx, id))) throw new Refusal('application_during_job');
  await refuseUnknownCity(ctx, cityId);
  await claimPapers(ctx, papers);

  const appliedAt = Math.max(ctx.now, (earlier?.appliedAt ?? 0) + 1);
  const details = { cityId, skills, ...papers, appliedAt, verified: 'pending', rejectionReason: null };
  if (earlier) await endDuty(ctx, await updateRow(ctx, 'mechanics', id, details));
  else await insertRow(ctx, 'mechanics', { id, ...details });
  await papersOf(ctx, id).where('id', 'not in', Object.values(papers)).execute();
}

/** For a deleted account. The row stays, because past offers name it. */
export async function eraseMechanic(ctx, userId) {
  const erased = await updateRow(ctx, 'mechanics', userId, {
    verified: 'rejected',
    photoId: null,
    idDocumentId: null,
    licenceId: null,
    rejectionReason: null,
    suspensionReason: null,
    ...NO_POSITION,
  });
  if (erased) await endDuty(ctx, erased);
  await papersOf(ctx, userId).execute();
}
