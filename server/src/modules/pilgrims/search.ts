import { and, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { pilgrims } from '../../db/schema/index.ts';
import { toSearchTerms } from '../../rules/nameMatching.ts';

/** Ids are random, so those below this one are a uniform sample of one pilgrim in 512. */
const SAMPLE_END_ID = '00800000-0000-0000-0000-000000000000';
/** About 6,000 matches in all. From there on, a scan fills a page sooner than the index reads them. */
export const MIN_COMMON_SAMPLE_MATCHES = 12;
/** A shorter prefix covers much of the index, so it is looked up only if no term is longer. */
const MIN_INDEXED_TERM_LENGTH = 3;

export interface SearchPlan {
  filter: SQL | undefined;
  /** True if `filter` uses no index: the caller must scan in an order that lets it stop early. */
  isCommon: boolean;
}

/** The SQL equivalent of `createSearchMatcher`. It tests each row, and uses no index. */
export function filterBySearch(search = ''): SQL | undefined {
  return and(
    ...toSearchTerms(search).map(
      (term) => sql`strpos(' ' || ${pilgrims.searchText}, ${` ${term}`}) > 0`,
    ),
  );
}

function filterBySearchIndex(terms: string[]): SQL {
  const longTerms = terms.filter((term) => term.length >= MIN_INDEXED_TERM_LENGTH);
  // Terms hold only letters and digits, so they need no tsquery escaping.
  const prefixQuery = (longTerms.length > 0 ? longTerms : terms)
    .map((term) => `${term}:*`)
    .join(' & ');
  return sql`array_to_tsvector(string_to_array(${pilgrims.searchText}, ' ')) @@ ${prefixQuery}::tsquery`;
}

/** Chooses how to search the whole season: the index always reads every match, and a scan need not. */
export async function planSearch(db: Database, search = ''): Promise<SearchPlan> {
  const rowFilter = filterBySearch(search);
  if (!rowFilter) return { filter: undefined, isCommon: false };
  const sampleMatchCount = await db.$count(
    pilgrims,
    and(lt(pilgrims.id, SAMPLE_END_ID), rowFilter),
  );
  return sampleMatchCount >= MIN_COMMON_SAMPLE_MATCHES
    ? { filter: rowFilter, isCommon: true }
    : { filter: and(rowFilter, filterBySearchIndex(toSearchTerms(search))), isCommon: false };
}
