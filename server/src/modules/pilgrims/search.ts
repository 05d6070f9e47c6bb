import { sql, type SQL } from 'drizzle-orm';
import { pilgrims } from '../../db/schema/index.ts';
import { toSearchTerms } from '../../rules/nameMatching.ts';

/** The SQL equivalent of `matchesSearchTerms`. */
export function filterBySearch(search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  // Terms hold only letters and digits, so they need no tsquery escaping.
  const prefixQuery = toSearchTerms(search)
    .map((term) => `${term}:*`)
    .join(' & ');
  return sql`array_to_tsvector(string_to_array(${pilgrims.searchText}, ' ')) @@ ${prefixQuery}::tsquery`;
}
