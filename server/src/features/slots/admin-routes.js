import { closedDay, slotChange, weeklyTemplate } from '@doorstep/core/inputs/operations';
import { isSlotSelectable } from '@doorstep/core/slots';
import { ADMIN } from '../../platform/http/access.js';
import { adminCityAnswer } from '../cities/cities.js';
import { setCapacity, setDayClosed, setWeeklyTemplate } from './schedule.js';
import { slotAnswer } from './slots.js';

export default [
  {
    method: 'PATCH',
    url: '/admin/slots/:id',
    summary: 'Set a slot’s capacity',
    access: ADMIN,
    body: slotChange,
    answer: slotAnswer,
    recordAs: ({ cityId, start }) => ({ subjectId: cityId, slotStart: start }),
    async handle(ctx, { params, body }) {
      const slot = await setCapacity(ctx, params.id, body.capacity);
      return { ...slot, selectable: isSlotSelectable(slot, ctx.now) };
    },
  },
  {
    method: 'PUT',
    url: '/admin/cities/:id/week',
    summary: 'Set a city’s weekly template',
    access: ADMIN,
    body: weeklyTemplate,
    answer: adminCityAnswer,
    handle: (ctx, { params, body }) => setWeeklyTemplate(ctx, params.id, body.weeklyCapacity),
  },
  {
    method: 'POST',
    url: '/admin/cities/:id/close-day',
    summary: 'Close a day',
    access: ADMIN,
    body: closedDay,
    answer: adminCityAnswer,
    handle: (ctx, { params, body }) => setDayClosed(ctx, params.id, body.date, true),
  },
  {
    method: 'POST',
    url: '/admin/cities/:id/reopen-day',
    summary: 'Reopen a day',
    access: ADMIN,
    body: closedDay.pick({ date: true }),
    answer: adminCityAnswer,
    handle: (ctx, { params, body }) => setDayClosed(ctx, params.id, body.date, false),
  },
];
