import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@doorstep/core/city-time';
import { MAX_UPLOAD_BYTES } from '@doorstep/core/uploads';
import { assertRefused, fileForm } from '../../../test/caller.js';
import { uploadAs } from '../../../test/pictures.js';
import { describeOnBoth } from '../../../test/world.js';
import { transact } from '../../platform/database/transact.js';
import { shareWithBooking } from './uploads.js';

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

describeOnBoth('uploads', (world) => {
  const share = (user, uploadId, bookingId) =>
    transact(world.ctx({ user }), (ctx) =>
      shareWithBooking(ctx, { uploadIds: [uploadId], bookingId, field: 'photos' }),
    );
  const statuses = (id, readers) =>
    Promise.all(readers.map(async (reader) => (await reader.try.get(`/uploads/${id}`)).status));

  test('an upload is private until it is shared, and then reaches that booking’s two sides only', async () => {
    const { owner, mechanic, admin, booking } = await world.make.job();
    const other = await world.make.job();
    const readers = [mechanic, admin, owner, other.owner, other.mechanic, world.stranger];
    const id = await uploadAs(mechanic);
    assert.deepEqual(await statuses(id, readers), [200, 200, 404, 404, 404, 401]);

    await share(mechanic, id, booking.id);
    await share(mechanic, id, booking.id);
    assert.deepEqual(await statuses(id, readers), [200, 200, 200, 404, 404, 401]);
    await assert.rejects(share(mechanic, id, other.booking.id), { code: 'upload_in_use', field: 'photos' });
    await assert.rejects(share(other.mechanic, id, other.booking.id), { code: 'not_found', field: 'photos' });
    await assert.rejects(share(mechanic, await uploadAs(mechanic, PDF), booking.id), { code: 'upload_not_picture' });
  });

  test('a customer sees their mechanic’s portrait, and never a document', async () => {
    const { owner, mechanic, admin, booking } = await world.make.job();
    const passerBy = await world.make.user();
    const [photoId, idDocumentId, licenceId] = await Promise.all([0, 1, 2].map(() => uploadAs(mechanic)));
    const application = { cityId: booking.cityId, photoId, idDocumentId, licenceId };
    await mechanic.post('/mechanic/application', application);

    const readers = [mechanic, admin, owner, passerBy];
    assert.deepEqual(await statuses(photoId, readers), [200, 200, 200, 404]);
    assert.deepEqual(await statuses(idDocumentId, readers), [200, 200, 404, 404]);
    assert.equal((await admin.try.get(`/uploads/${licenceId}`)).headers['cache-control'], 'no-store');
    await assert.rejects(share(mechanic, licenceId, booking.id), { code: 'upload_in_use' });

    await mechanic.post('/mechanic/application', { ...application, photoId: idDocumentId });
    assert.deepEqual(await statuses(idDocumentId, readers), [200, 200, 404, 404]);
  });

  test('the content decides the type, and a PDF comes back as a download', async () => {
    const user = await world.make.user();
    const { id, type } = await user.post('/uploads', fileForm(PDF, 'licence.jpg'));
    const { headers, body } = await user.try.get(`/uploads/${id}`);
    assert.deepEqual([type, headers['content-type'], body], ['application/pdf', 'application/pdf', PDF]);
    assert.match(headers['content-disposition'], /^attachment/);
    await assertRefused(user.try.post('/uploads', fileForm('<html>', 'me.png')), 422, 'upload_wrong_type', 'file');
  });

  test('a file over 15 MB is refused', async () => {
    const user = await world.make.user();
    const answer = user.try.post('/uploads', fileForm(Buffer.alloc(MAX_UPLOAD_BYTES + 1)));
    await assertRefused(answer, 413, 'file_too_large', 'file');
  });

  test('an upload that was never used is forgotten after three days', async () => {
    const { mechanic, booking } = await world.make.job();
    const [used, unused] = [await uploadAs(mechanic), await uploadAs(mechanic)];
    await share(mechanic, used, booking.id);
    world.clock.advance(3 * DAY + 1);
    await world.runTasks();
    assert.deepEqual([...(await statuses(used, [mechanic])), ...(await statuses(unused, [mechanic]))], [200, 404]);
  });
});
