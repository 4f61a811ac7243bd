// Building blocks for a route's `answer`. A field that the schema does not name never leaves the server.
import { id } from '@doorstep/core/fields';
import * as z from 'zod';

/** Epoch milliseconds, sent as ISO 8601 UTC. */
export const isoTime = z
  .number()
  .transform((time) => new Date(time).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** A value that may be missing, always sent as null when it is. */
export const orNull = (schema) => schema.nullable().default(null);

export const listOf = (item) => z.object({ items: z.array(item), next: orNull(z.string()) });

export const nothing = z.object({}).default({});

export const pageQuery = z.object({ cursor: id.optional() });
