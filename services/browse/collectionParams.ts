/** The collection route's parameters, which any link can supply. */

import attempt from 'lodash/attempt';
import {z} from 'zod';

import {itemQuerySchema} from '@/services/search/itemQuery';

const jsonText = z
  .string()
  .transform(text => attempt((): unknown => JSON.parse(text)))
  .refine(value => !(value instanceof Error));

const paramsSchema = z.object({
  title: z.string().min(1),
  scope: jsonText.pipe(itemQuerySchema),
});

/** Null unless `params` has a title and a valid scope. */
export function parseCollectionParams(
  params: unknown,
): z.infer<typeof paramsSchema> | null {
  return paramsSchema.safeParse(params).data ?? null;
}
