import {
  buildSearchText,
  matchesSearchTerms,
  toSearchTerms,
} from '../../server/src/rules/nameMatching';
import type { Pilgrim } from '../api/generated/api';

// Keyed by the immutable record, so an entry can never be out of date.
const searchTextByPilgrim = new WeakMap<Pilgrim, string>();

function getSearchText(pilgrim: Pilgrim): string {
  let searchText = searchTextByPilgrim.get(pilgrim);
  if (searchText === undefined) {
    searchText = buildSearchText(pilgrim);
    searchTextByPilgrim.set(pilgrim, searchText);
  }
  return searchText;
}

/** Filters by name, group or the end of a number, with the same matching as the server's `search`. */
export function filterPilgrims(pilgrims: readonly Pilgrim[], search: string): readonly Pilgrim[] {
  const searchTerms = toSearchTerms(search);
  if (searchTerms.length === 0) return pilgrims;
  return pilgrims.filter((pilgrim) => matchesSearchTerms(getSearchText(pilgrim), searchTerms));
}
