import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { dateSchema } from '@/domain/api/fields';

const PAGE_SIZE = 50;

// A form sends an empty field as an empty string, and PostgreSQL has no year 0.
const filterDateSchema = dateSchema
  .refine((date) => !date.startsWith('0000'))
  .optional()
  .catch(undefined);

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).catch(1),
  from: filterDateSchema,
  to: filterDateSchema,
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface PageLinks {
  page: number;
  previousUrl: string | null;
  nextUrl: string | null;
}

/** The filter's dates in ascending order. An empty field is an open end. */
export function getFilterRange({ from = '0001-01-01', to = '9999-12-31' }: PageQuery): {
  from: string;
  to: string;
} {
  return from <= to ? { from, to } : { from: to, to: from };
}

function createPageUrl({ from, to }: PageQuery, page: number): string {
  const parameters = { ...(from && { from }), ...(to && { to }), page: String(page) };
  return `?${new URLSearchParams(parameters)}`;
}

/** `select` must have a total order. `pageLinks` is null if everything fits on one page. */
export async function readPage<Tables, Name extends keyof Tables, Row>(
  select: SelectQueryBuilder<Tables, Name, Row>,
  query: PageQuery,
): Promise<{ rows: Row[]; pageLinks: PageLinks | null }> {
  const { page } = query;
  const rows = await select
    .offset((page - 1) * PAGE_SIZE)
    .limit(PAGE_SIZE + 1)
    .execute();
  const previousUrl = page > 1 ? createPageUrl(query, page - 1) : null;
  const nextUrl = rows.length > PAGE_SIZE ? createPageUrl(query, page + 1) : null;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    pageLinks: previousUrl || nextUrl ? { page, previousUrl, nextUrl } : null,
  };
}
