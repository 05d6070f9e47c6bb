import { and, count, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { pilgrims } from '../../db/schema/index.ts';
import { toSearchTerms } from '../../rules/nameMatching.ts';

/** Ids are random, so those below this one are a uniform sample of one pilgrim in 512. */
const SAMPLE_END_ID = '00800000-0000-0000-0000-000000000000';
/** About 6,000 matches in all. From there on, a scan fills a page sooner than the index reads them. */
export const MIN_COMMON_SAMPLE_MATCHES = 12;
/** About 100,000 in all. A term as frequent as "group" is slow to look up and excludes little. */
const MAX_INDEXED_SAMPLE_MATCHES = 200;

export interface SearchPlan {
  filter: SQL | undefined;
  /** True if `filter` uses no index: the caller must scan in an order that lets it stop early. */
  isCommon: boolean;
}

function matchTerm(term: string): SQL {
  return sql`strpos(' ' || ${pilgrims.searchText}, ${` ${term}`}) > 0`;
}

function matchTermsInIndex(terms: string[]): SQL {
  // Terms hold only letters and digits, so they need no tsquery escaping.
  const prefixQuery = terms.map((term) => `${term}:*`).join(' & ');
  return sql`array_to_tsvector(string_to_array(${pilgrims.searchText}, ' ')) @@ ${prefixQuery}::tsquery`;
}

/** The SQL equivalent of `createSearchMatcher`. It tests each row, and uses no index. */
export function filterBySearch(search = ''): SQL | undefined {
  return and(...toSearchTerms(search).map(matchTerm));
}

/** Chooses how to search the whole season: the index always reads every match, and a scan need not. */
export async function planSearch(db: Database, search = ''): Promise<SearchPlan> {
  const rowFilter = filterBySearch(search);
  if (!rowFilter) return { filter: undefined, isCommon: false };
  const terms = toSearchTerms(search);
  const sampleGroups = await db
    .select({
      termMatches: sql<boolean[]>`array[${sql.join(terms.map(matchTerm), sql`, `)}]`.as('matches'),
      rowCount: count(),
    })
    .from(pilgrims)
    .where(lt(pilgrims.id, SAMPLE_END_ID))
    .groupBy(sql`matches`);
  const countSampled = (isCounted: (termMatches: boolean[]) => unknown): number =>
    sampleGroups
      .filter(({ termMatches }) => isCounted(termMatches))
      .reduce((total, { rowCount }) => total + rowCount, 0);
  if (countSampled((matches) => matches.every(Boolean)) >= MIN_COMMON_SAMPLE_MATCHES)
    return { filter: rowFilter, isCommon: true };

  const selectiveTerms = terms.filter(
    (_term, index) => countSampled((matches) => matches[index]) <= MAX_INDEXED_SAMPLE_MATCHES,
  );
  const indexFilter = matchTermsInIndex(selectiveTerms.length > 0 ? selectiveTerms : terms);
  return { filter: and(rowFilter, indexFilter), isCommon: false };
}
