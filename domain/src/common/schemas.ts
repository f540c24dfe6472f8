import {z} from 'zod';

export const MAX_PAGE_SIZE = 200;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const STORABLE_TEXT = /^[^\0\uD800-\uDFFF]*$/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).regex(STORABLE_TEXT);
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const nameSchema = createTextSchema(120).min(1);
export const phoneSchema = createTextSchema(40);
export const noteSchema = createTextSchema(1000);

const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR);
/** `HH:MM` in the company's time zone. */
export const timeOfDaySchema = z.iso.time({precision: -1});
export const timestampSchema = z.iso
  .datetime({offset: true})
  .regex(SUPPORTED_YEAR);

/** `cursor` is the id of the previous page's last item. */
export const pageQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: idSchema.optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
