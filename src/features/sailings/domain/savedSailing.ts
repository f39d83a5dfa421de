import * as z from 'zod/mini';

import { timestampSchema } from '../../../core/dates/dateSchemas';
import { sailingSchema } from '../../offers/domain/catalogSchemas';

export const savedSailingSchema = z.object({
  sailingId: z.string(),
  savedAt: timestampSchema,
  snapshot: sailingSchema,
});

export type SavedSailing = z.infer<typeof savedSailingSchema>;
