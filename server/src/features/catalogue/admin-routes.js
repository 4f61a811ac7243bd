import { CATEGORIES } from '@doorstep/core/categories';
import { id, queryFlag } from '@doorstep/core/fields';
import {
  carModelEdit,
  carModelFields,
  MAX_PRICE_FILE_BYTES,
  newService,
  partEdit,
  partFields,
  searchText,
  serviceEdit,
} from '@doorstep/core/inputs/catalogue';
import * as z from 'zod';
import { findRow, found } from '../../platform/database/rows.js';
import { ADMIN } from '../../platform/http/access.js';
import { listOf, nothing, pageQuery } from '../../platform/http/answers.js';
import { pageOfList } from '../../platform/http/page-of-list.js';
import {
  adminPartAnswer,
  adminServiceAnswer,
  carModelAnswer,
  editedServiceAnswer,
  importAnswer,
  priceChangeAnswer,
} from './answers.js';
import { saveModel } from './car-models.js';
import { listParts, partsById, partsMatching, savePart } from './parts.js';
import { writePriceFile } from './price-file.js';
import { priceHistory } from './price-history.js';
import { importPrices, readUpload } from './price-import.js';
import { loadSampleCatalogue } from './sample-catalogue.js';
import { listServices, saveService } from './services.js';

const addAndEdit = ({ url, noun, fields, edit, answer, save }) => [
  {
    method: 'POST',
    url,
    summary: `Add a ${noun}`,
    access: ADMIN,
    body: fields,
    answer,
    handle: (ctx, { body }) => save(ctx, body),
  },
  {
    method: 'PATCH',
    url: `${url}/:id`,
    summary: `Edit a ${noun}`,
    access: ADMIN,
    body: edit,
    answer,
    handle: (ctx, { params, body }) => save(ctx, body, params.id),
  },
];

export default [
  ...addAndEdit({
    url: '/admin/services',
    noun: 'service',
    fields: newService,
    edit: serviceEdit,
    answer: adminServiceAnswer,
    save: saveService,
  }),
  ...addAndEdit({
    url: '/admin/parts',
    noun: 'part',
    fields: partFields,
    edit: partEdit,
    answer: adminPartAnswer,
    save: savePart,
  }),
  ...addAndEdit({
    url: '/admin/car-models',
    noun: 'car model',
    fields: carModelFields,
    edit: carModelEdit,
    answer: carModelAnswer,
    save: saveModel,
  }),
  {
    method: 'GET',
    url: '/admin/services',
    summary: 'List services, hidden ones included',
    access: ADMIN,
    query: pageQuery.extend({ q: searchText, category: z.enum(CATEGORIES).optional() }),
    answer: listOf(adminServiceAnswer),
    handle: async (ctx, { query }) => pageOfList(await listServices(ctx, query), query.cursor),
  },
  {
    method: 'GET',
    url: '/admin/services/:id',
    summary: 'Read a service for editing',
    access: ADMIN,
    answer: editedServiceAnswer,
    async handle(ctx, { params }) {
      const service = found(await findRow(ctx, 'services', params.id));
      const book = await partsById(
        ctx,
        service.parts.map(({ partId }) => partId),
      );
      return { ...service, parts: service.parts.map((usual) => ({ ...usual, part: book.get(usual.partId) })) };
    },
  },
  {
    method: 'GET',
    url: '/admin/parts',
    summary: 'List or search the parts price book',
    access: ADMIN,
    query: pageQuery.extend({ q: searchText }),
    answer: listOf(adminPartAnswer),
    handle: async (ctx, { query }) => pageOfList(partsMatching(await listParts(ctx), query.q), query.cursor),
  },
  {
    method: 'POST',
    url: '/admin/catalogue/samples',
    summary: 'Load the sample catalogue as hidden drafts',
    access: ADMIN,
    answer: nothing,
    handle: (ctx) => loadSampleCatalogue(ctx, { active: false }),
  },
  {
    method: 'GET',
    url: '/admin/prices/history',
    summary: 'List who changed which price, newest first',
    access: ADMIN,
    query: pageQuery.extend({ subjectId: id.optional() }),
    answer: listOf(priceChangeAnswer),
    handle: (ctx, { query }) => priceHistory(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/prices.csv',
    summary: 'Export labour prices',
    access: ADMIN,
    produces: 'text/csv; charset=utf-8',
    async handle(ctx, { reply }) {
      reply.header('content-disposition', 'attachment; filename="prices.csv"');
      return writePriceFile(await listServices(ctx));
    },
  },
  {
    method: 'POST',
    url: '/admin/prices/import',
    summary: 'Preview or import a price file',
    access: ADMIN,
    query: z.object({ dryRun: queryFlag, expected: id.optional() }),
    file: { maxBytes: MAX_PRICE_FILE_BYTES },
    answer: importAnswer,
    recordAs: ({ changes }, { query, file }) => (query.dryRun ? null : { file: file.name, changes: changes.length }),
    prepare: (ctx, { file }) => readUpload(file),
    handle: (ctx, { prepared, query }) => importPrices(ctx, prepared, query),
  },
];
