import { newAddress } from '@doorstep/core/inputs/bookings';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { CUSTOMER } from '../../platform/http/access.js';
import { listOf, nothing } from '../../platform/http/answers.js';
import { ownAddress } from './addresses.js';

const MAX_ADDRESSES = 20;

const addressAnswer = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  text: z.string(),
  lat: z.number(),
  lng: z.number(),
  notes: z.string().nullable(),
});

const savedAddresses = (ctx) =>
  ctx.db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', ctx.user.id)
    .where('deletedAt', 'is', null)
    .orderBy('id', 'desc')
    .execute();

export default [
  {
    method: 'GET',
    url: '/addresses',
    summary: 'List my addresses, newest first',
    access: CUSTOMER,
    answer: listOf(addressAnswer.extend({ lastUsed: z.boolean() })),
    async handle(ctx) {
      const [items, lastBooking] = await Promise.all([
        savedAddresses(ctx),
        ctx.db
          .selectFrom('bookings')
          .select('addressId')
          .where('customerId', '=', ctx.user.id)
          .orderBy('id', 'desc')
          .limit(1)
          .executeTakeFirst(),
      ]);
      return { items: items.map((address) => ({ ...address, lastUsed: address.id === lastBooking?.addressId })) };
    },
  },
  {
    method: 'POST',
    url: '/addresses',
    summary: 'Save an address',
    access: CUSTOMER,
    body: newAddress,
    answer: addressAnswer,
    async handle(ctx, { body }) {
      await lockRow(ctx, 'users', ctx.user.id);
      const others = await savedAddresses(ctx);
      if (others.length >= MAX_ADDRESSES) throw new Refusal('too_many_addresses', { params: { limit: MAX_ADDRESSES } });
      return insertRow(ctx, 'addresses', { ...body, userId: ctx.user.id });
    },
  },
  {
    method: 'PUT',
    url: '/addresses/:id',
    summary: 'Change an address. Bookings keep the one that they were made with',
    access: CUSTOMER,
    body: newAddress,
    answer: addressAnswer,
    handle: async (ctx, { params, body }) => updateRow(ctx, 'addresses', (await ownAddress(ctx, params.id)).id, body),
  },
  {
    method: 'DELETE',
    url: '/addresses/:id',
    summary: 'Forget an address',
    access: CUSTOMER,
    answer: nothing,
    async handle(ctx, { params }) {
      await ownAddress(ctx, params.id);
      await updateRow(ctx, 'addresses', params.id, { deletedAt: ctx.now });
    },
  },
];
