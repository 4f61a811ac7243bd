import { carEdit, newCar, newReading, readingDecision } from '@doorstep/core/inputs/garage';
import { CUSTOMER } from '../../platform/http/access.js';
import { listOf, nothing, pageQuery } from '../../platform/http/answers.js';
import { pageOfList } from '../../platform/http/page-of-list.js';
import { addCar, deleteCar, editCar, ownCar, ownCars } from './cars.js';
import { decideReading, readingsOf, recordOwnerReading } from './odometer.js';
import { carAnswer, readingAnswer, viewCar, viewCars } from './view.js';

export default [
  {
    method: 'GET',
    url: '/cars',
    summary: 'List my cars',
    access: CUSTOMER,
    answer: listOf(carAnswer),
    handle: async (ctx) => ({ items: await viewCars(ctx, await ownCars(ctx)) }),
  },
  {
    method: 'POST',
    url: '/cars',
    summary: 'Add a car',
    access: CUSTOMER,
    body: newCar,
    answer: carAnswer,
    handle: (ctx, { body }) => addCar(ctx, body),
  },
  {
    method: 'GET',
    url: '/cars/:id',
    summary: 'Read a car',
    access: CUSTOMER,
    answer: carAnswer,
    handle: async (ctx, { params }) => viewCar(ctx, await ownCar(ctx, params.id)),
  },
  {
    method: 'PATCH',
    url: '/cars/:id',
    summary: 'Edit a car',
    access: CUSTOMER,
    body: carEdit,
    answer: carAnswer,
    handle: async (ctx, { params, body }) => viewCar(ctx, await editCar(ctx, params.id, body)),
  },
  {
    method: 'DELETE',
    url: '/cars/:id',
    summary: 'Delete a car that has no open booking',
    access: CUSTOMER,
    answer: nothing,
    handle: (ctx, { params }) => deleteCar(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/cars/:id/odometer',
    summary: 'Read a car’s odometer log, latest first',
    access: CUSTOMER,
    query: pageQuery,
    answer: listOf(readingAnswer),
    handle: async (ctx, { params, query }) =>
      pageOfList(await readingsOf(ctx, (await ownCar(ctx, params.id)).id), query.cursor),
  },
  {
    method: 'POST',
    url: '/cars/:id/odometer',
    summary: 'Log an odometer reading',
    access: CUSTOMER,
    body: newReading,
    answer: readingAnswer,
    handle: async (ctx, { params, body }) => recordOwnerReading(ctx, await ownCar(ctx, params.id), body),
  },
  {
    method: 'PATCH',
    url: '/cars/:id/odometer/:readingId',
    summary: 'Confirm or reject a mechanic’s lower reading',
    access: CUSTOMER,
    body: readingDecision,
    answer: readingAnswer,
    handle: async (ctx, { params, body }) =>
      decideReading(ctx, await ownCar(ctx, params.id), params.readingId, body.correct),
  },
];
