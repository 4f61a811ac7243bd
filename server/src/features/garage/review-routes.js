import { carReview } from '@doorstep/core/inputs/catalogue';
import { found, lockRow, pageOf, updateRow } from '../../platform/database/rows.js';
import { ADMIN } from '../../platform/http/access.js';
import { listOf, pageQuery } from '../../platform/http/answers.js';
import { asListed, findModel } from '../catalogue/car-models.js';
import { notify } from '../notices/notices.js';
import { carAnswer } from './view.js';

const unlistedCarAnswer = carAnswer.pick({ id: true, make: true, model: true, fuel: true, year: true, carClass: true });

async function reviewCar(ctx, carId, { carModelId, carClass }) {
  const before = found(await lockRow(ctx, 'cars', carId));
  const verdict = carModelId ? asListed(await findModel(ctx, carModelId)) : { carClass, needsReview: false };
  const car = await updateRow(ctx, 'cars', carId, verdict);
  if (car.carClass !== before.carClass) await notify(ctx, car.ownerId, 'car_reviewed', { car: car.model });
  return car;
}

export default [
  {
    method: 'GET',
    url: '/admin/unlisted-cars',
    summary: 'List cars whose class the owner chose',
    access: ADMIN,
    query: pageQuery,
    answer: listOf(unlistedCarAnswer),
    handle: (ctx, { query }) =>
      pageOf(
        ctx.db
          .selectFrom('cars')
          .selectAll()
          .where((where) => where.ref('needsReview'))
          .where('deletedAt', 'is', null),
        query.cursor,
      ),
  },
  {
    method: 'POST',
    url: '/admin/unlisted-cars/:id/review',
    summary: 'Review an unlisted car',
    access: ADMIN,
    body: carReview,
    answer: unlistedCarAnswer,
    handle: (ctx, { params, body }) => reviewCar(ctx, params.id, body),
  },
];
