import { normalizeText } from './text.ts';

const IDENTIFIER_SUFFIX_LENGTH = 4;

export interface SearchablePilgrim {
  fullName: string;
  groupName: string | null;
  passportNo: string | null;
  nationalId: string | null;
  cardCode: string | null;
}

/** Splits `text` into lower-case words without diacritics. */
export function toSearchTerms(text: string): string[] {
  const foldedText = normalizeText(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the space-separated tokens under which `pilgrim` can be found. */
export function buildSearchText(pilgrim: SearchablePilgrim): string {
  const identifiers = [pilgrim.passportNo, pilgrim.nationalId, pilgrim.cardCode].filter(
    (identifier) => identifier !== null,
  );
  const suffixes = identifiers.map((identifier) => identifier.slice(-IDENTIFIER_SUFFIX_LENGTH));
  return [pilgrim.fullName, pilgrim.groupName ?? '', ...identifiers, ...suffixes]
    .flatMap(toSearchTerms)
    .join(' ');
}

/** True if each of `searchTerms` is a prefix of a token in `searchText`. */
export function matchesSearchTerms(searchText: string, searchTerms: readonly string[]): boolean {
  return searchTerms.every(
    (term) => searchText.startsWith(term) || searchText.includes(` ${term}`),
  );
}
