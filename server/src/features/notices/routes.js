import { id } from '@doorstep/core/fields';
import { messageFor } from '@doorstep/core/messages';
import * as z from 'zod';
import { pageOf } from '../../platform/database/rows.js';
import { SIGNED_IN } from '../../platform/http/access.js';
import { isoTime, listOf, pageQuery } from '../../platform/http/answers.js';

const noticeAnswer = z.object({
  id: z.string(),
  kind: z.string(),
  text: z.string(),
  bookingId: z.string().nullable(),
  createdAt: isoTime,
  readAt: isoTime.nullable(),
});

export default [
  {
    method: 'GET',
    url: '/notices',
    summary: 'List my notices, newest first',
    access: SIGNED_IN,
    query: pageQuery.extend({ after: id.optional() }),
    answer: listOf(noticeAnswer),
    async handle(ctx, { query }) {
      const mine = ctx.db
        .selectFrom('notices')
        .selectAll()
        .where('userId', '=', ctx.user.id)
        .where('id', '>', query.after ?? '');
      const { items, next } = await pageOf(mine, query.cursor);
      const worded = (notice) => ({
        ...notice,
        text: messageFor(`notice_${notice.kind}`, notice.params, ctx.language),
      });
      return { items: items.map(worded), next };
    },
  },
];
