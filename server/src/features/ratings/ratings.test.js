import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';

const rate = ({ owner, booking }, rating) => owner.try.post(`/bookings/${booking.id}/rating`, { rating });

describeOnBoth('rating a job', (world) => {
  it('takes 1 to 5, once, after the job is complete', async () => {
    await assertRefused(rate(await world.make.job({ status: 'in_progress' }), 5), 409, 'rating_too_early');

    const job = await world.make.job({ status: 'completed' });
    for (const stars of [0, 6, 4.5]) assert.equal((await rate(job, stars)).field, 'rating');
    const answers = await Promise.all([rate(job, 4), rate(job, 4)]);
    assert.deepEqual(answers.map(({ code }) => code).sort(), ['already_rated', undefined]);

    const { rating, mechanic } = await job.owner.get(`/bookings/${job.booking.id}`);
    assert.deepEqual([rating, mechanic.ratingCount], [4, 1]);
  });
});
