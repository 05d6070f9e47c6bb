import countries from 'i18n-iso-countries';
import { GENDERS, LANGUAGES, type Gender } from '../../../rules/enums.ts';
import booleanSynonyms from '../synonyms/booleans.json' with { type: 'json' };
import genderSynonyms from '../synonyms/genders.json' with { type: 'json' };
import nationalitySynonyms from '../synonyms/nationalities.json' with { type: 'json' };
import { createSynonymLookup, toMatchKey, type FindValue } from '../table/cells.ts';
import type { TableRow } from '../table/tableRow.ts';

const synonymsByCountryCode: Record<string, string[]> = nationalitySynonyms;

/** Adds the feminine and definite forms of an Arabic adjective. */
function inflectAdjective(word: string): string[] {
  return word.endsWith('ي') ? [word, `${word}ة`, `ال${word}`, `ال${word}ة`] : [word];
}

function listCountrySynonyms(code: string): string[] {
  return [
    code,
    countries.alpha2ToAlpha3(code) ?? code,
    ...LANGUAGES.flatMap((language) => countries.getName(code, language, { select: 'all' }) ?? []),
    ...(synonymsByCountryCode[code] ?? []).flatMap(inflectAdjective),
  ];
}

export const findNationality = createSynonymLookup(
  Object.keys(countries.getAlpha2Codes()),
  listCountrySynonyms,
);

export const findBoolean = createSynonymLookup(
  [true, false],
  (value) => booleanSynonyms[value ? 'yes' : 'no'],
);

const findUnambiguousGender = createSynonymLookup(GENDERS, (gender) => genderSynonyms[gender]);

/** Indonesian `P` is perempuan (female) beside L, laki-laki, and pria (male) beside W, wanita. */
export function createGenderLookup(rows: TableRow[]): FindValue<Gender> {
  const distinctCells = new Set(rows.map((row) => row.getCell('gender')));
  const keys = new Set([...distinctCells].map(toMatchKey));
  if (keys.has('l') === keys.has('w')) return findUnambiguousGender;
  const genderOfP = keys.has('l') ? 'f' : 'm';
  return (text) => (toMatchKey(text) === 'p' ? genderOfP : findUnambiguousGender(text));
}
