import { CATEGORIES } from '@doorstep/core/categories';
import { id } from '@doorstep/core/fields';
import { searchText } from '@doorstep/core/inputs/catalogue';
import * as z from 'zod';
import { findRow, found } from '../../platform/database/rows.js';
import { SIGNED_IN } from '../../platform/http/access.js';
import { listOf, pageQuery } from '../../platform/http/answers.js';
import { pageOfList } from '../../platform/http/page-of-list.js';
import { readBooking } from '../bookings/records.js';
import { ownCar } from '../garage/cars.js';
import { carModelAnswer, pricedPartAnswer, pricedServiceAnswer, serviceDetailAnswer } from './answers.js';
import { modelList } from './car-models.js';
import { estimateFor, usualParts } from './estimates.js';
import { fitting, listParts } from './parts.js';
import { listServices, pricedFor } from './services.js';

const MODELS_SHOWN = 12;

const forCar = z.object({ carId: id.optional() });
const carIn = (ctx, { carId }) => carId && ownCar(ctx, carId);

export default [
  {
    method: 'GET',
    url: '/car-models',
    summary: 'Find car models, best match first, or list them all',
    access: SIGNED_IN,
    query: pageQuery.extend({ q: searchText }),
    answer: listOf(carModelAnswer),
    async handle(ctx, { query }) {
      const { models, search } = await modelList(ctx);
      return query.q ? { items: search(query.q, MODELS_SHOWN) } : pageOfList(models, query.cursor);
    },
  },
  {
    method: 'GET',
    url: '/services',
    summary: 'List or search services. With a car, only those offered for it, each with its price',
    access: SIGNED_IN,
    query: forCar.extend({ q: searchText, category: z.enum(CATEGORIES).optional() }),
    answer: listOf(pricedServiceAnswer),
    async handle(ctx, { query }) {
      const [car, services] = await Promise.all([carIn(ctx, query), listServices(ctx, { ...query, activeOnly: true })]);
      const isOffered = ({ price, prices }) => (car ? price !== null : Object.keys(prices).length > 0);
      return { items: services.map((service) => pricedFor(service, car)).filter(isOffered) };
    },
  },
  {
    method: 'GET',
    url: '/services/:id',
    summary: 'Read a service, with its price and estimated parts for a car',
    access: SIGNED_IN,
    query: forCar,
    answer: serviceDetailAnswer,
    async handle(ctx, { params, query }) {
      const [car, row] = await Promise.all([carIn(ctx, query), findRow(ctx, 'services', params.id)]);
      const service = pricedFor(found(row?.active && row), car);
      return {
        ...service,
        estimatedParts: service.price === null ? [] : estimateFor(await usualParts(ctx, service), car),
      };
    },
  },
  {
    method: 'GET',
    url: '/parts',
    summary: 'Read the parts price book for my car, or for the car of a booking',
    access: SIGNED_IN,
    query: forCar
      .extend({ bookingId: id.optional() })
      .refine(({ carId, bookingId }) => carId || bookingId, { error: 'required', path: ['carId'] }),
    answer: listOf(pricedPartAnswer),
    async handle(ctx, { query }) {
      const car = query.bookingId ? (await readBooking(ctx, query.bookingId)).car : await carIn(ctx, query);
      return { items: fitting(await listParts(ctx), car) };
    },
  },
];
