import { sortByNearestTime } from '../../server/src/rules/arrivalOrder';
import {
  buildSearchText,
  createSearchMatcher,
  tokenizeWord,
} from '../../server/src/rules/nameMatching';
import type { Pilgrim } from '../api/generated/api';
import { findCachedFlight, type PilgrimCache } from './pilgrimCache';

// Keyed by the immutable record, so an entry can never be out of date.
const searchTextByPilgrim = new WeakMap<Pilgrim, string>();

/** Computes the missing search texts of `pilgrims`. Names repeat, so each distinct word is tokenized once. */
export function indexSearchTexts(pilgrims: readonly Pilgrim[]): void {
  const tokensByWord = new Map<string, string>();
  function tokenizeOnce(word: string): string {
    const tokens = tokensByWord.get(word) ?? tokenizeWord(word);
    tokensByWord.set(word, tokens);
    return tokens;
  }
  for (const pilgrim of pilgrims) {
    if (!searchTextByPilgrim.has(pilgrim))
      searchTextByPilgrim.set(pilgrim, buildSearchText(pilgrim, tokenizeOnce));
  }
}

/** Filters by name, group or the end of a number, with the same matching as the server's `search`. */
export function filterPilgrims(pilgrims: readonly Pilgrim[], search: string): readonly Pilgrim[] {
  if (search.trim() === '') return pilgrims;
  indexSearchTexts(pilgrims);
  const matchesSearch = createSearchMatcher(search);
  return pilgrims.filter((pilgrim) => matchesSearch(searchTextByPilgrim.get(pilgrim) ?? ''));
}

/** Searches the whole cache. Pilgrims who are still expected come first, then the flights nearest to `now`. */
export function searchCachedPilgrims(cache: PilgrimCache, search: string, now: Date): Pilgrim[] {
  const partitions = sortByNearestTime(
    [...cache.partitions],
    ([partitionId]) => findCachedFlight(cache, partitionId)?.arrivalAt ?? now,
    now,
  );
  const matches = partitions.flatMap(([, { pilgrims }]) => filterPilgrims(pilgrims, search));
  return matches.sort(
    (first, second) => Number(first.status !== 'expected') - Number(second.status !== 'expected'),
  );
}
