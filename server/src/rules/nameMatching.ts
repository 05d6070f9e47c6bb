import { foldLetters, foldSpelling, toCanonicalParts } from './nameFolding.ts';

const IDENTIFIER_SUFFIX_LENGTH = 4;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const ASCII_NUMBER = /^[A-Z]*\d[A-Z\d]*$/i;

export interface SearchablePilgrim {
  fullName: string;
  groupName: string | null;
  passportNo: string | null;
  nationalId: string | null;
  cardCode: string | null;
}

function splitWords(text: string): string[] {
  return text.replace(APOSTROPHES, '').match(WORD) ?? [];
}

/** Splits `text` into terms that hold only letters and digits. Spelling rules skip numbers. */
export function toSearchTerms(text: string): string[] {
  return splitWords(foldLetters(text)).flatMap((word) =>
    ASCII_NUMBER.test(word) ? word : toCanonicalParts(word),
  );
}

/** Returns a word's space-separated tokens: its terms, and its unsplit form for a half-typed search. */
export function tokenizeWord(word: string): string {
  if (ASCII_NUMBER.test(word)) return word.toLowerCase();
  return [
    ...new Set([...toSearchTerms(word), ...splitWords(foldSpelling(foldLetters(word)))]),
  ].join(' ');
}

/**
 * Returns the space-separated tokens under which `pilgrim` can be found. The server stores the
 * result, so a change to these rules needs a migration that recomputes `search_text`.
 */
export function buildSearchText(pilgrim: SearchablePilgrim, tokenize = tokenizeWord): string {
  const identifiers = [pilgrim.passportNo, pilgrim.nationalId, pilgrim.cardCode].filter(
    (identifier) => identifier !== null,
  );
  const suffixes = identifiers.map((identifier) => identifier.slice(-IDENTIFIER_SUFFIX_LENGTH));
  return splitWords([pilgrim.fullName, pilgrim.groupName, ...identifiers, ...suffixes].join(' '))
    .map(tokenize)
    .filter((tokens) => tokens !== '')
    .join(' ');
}

/** Returns a predicate that is true if each term of `search` is a prefix of a token in a search text. */
export function createSearchMatcher(search: string): (searchText: string) => boolean {
  const patterns = toSearchTerms(search).map((term) => new RegExp(`(?:^| )${term}`));
  return (searchText) => patterns.every((pattern) => pattern.test(searchText));
}
