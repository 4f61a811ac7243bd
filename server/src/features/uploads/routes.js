import { MAX_UPLOAD_BYTES, PDF_TYPE } from '@doorstep/core/uploads';
import * as z from 'zod';
import { SIGNED_IN } from '../../platform/http/access.js';
import { cleanUpload } from './clean-upload.js';
import { readUpload, refuseHoarding, saveUpload } from './uploads.js';

export default [
  {
    method: 'POST',
    url: '/uploads',
    summary: 'Upload a picture or a PDF',
    access: SIGNED_IN,
    file: { maxBytes: MAX_UPLOAD_BYTES },
    answer: z.object({ id: z.string(), type: z.string() }),
    async prepare(ctx, { file }) {
      await refuseHoarding(ctx);
      return cleanUpload(file.bytes);
    },
    handle: (ctx, { prepared }) => saveUpload(ctx, prepared),
  },
  {
    method: 'GET',
    url: '/uploads/:id',
    summary: 'Read an upload',
    access: SIGNED_IN,
    produces: 'image/jpeg',
    async handle(ctx, { params, reply }) {
      const { purpose, contentType, bytes } = await readUpload(ctx, params.id);
      reply.type(contentType);
      // A PDF can hold scripts, so it is never shown as a page of this site.
      if (contentType === PDF_TYPE) reply.header('content-disposition', 'attachment; filename="document.pdf"');
      if (purpose === 'portrait' || purpose === 'booking') {
        reply.header('cache-control', 'private, max-age=86400').header('vary', 'authorization');
      }
      return bytes;
    },
  },
];
