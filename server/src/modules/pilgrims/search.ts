import { sql, type SQL } from 'drizzle-orm';
import { pilgrims } from '../../db/schema/index.ts';
import { toSearchTerms } from '../../rules/nameMatching.ts';

/** The SQL equivalent of `createSearchMatcher`. */
export function filterBySearch(search: string | undefined): SQL | undefined {
  const terms = toSearchTerms(search ?? '');
  if (terms.length === 0) return undefined;
  // Terms hold only letters and digits, so they need no tsquery escaping.
  const prefixQuery = terms.map((term) => `${term}:*`).join(' & ');
  return sql`array_to_tsvector(string_to_array(${pilgrims.searchText}, ' ')) @@ ${prefixQuery}::tsquery`;
}
