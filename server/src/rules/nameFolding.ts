import { normalizeText } from './text.ts';

type Replacement = readonly [pattern: RegExp, replacement: string];

/** Applied after NFD, which has split hamza and accents off their base letters. */
const LETTER_FORMS: Replacement[] = [
  [/[\p{M}\u0640ء]/gu, ''],
  [/ٱ/g, 'ا'],
  [/[ىیے]/g, 'ي'],
  [/[کڪ]/g, 'ك'],
  [/[ةۃہھە]/g, 'ه'],
  [/ں/g, 'ن'],
  [/ı/g, 'i'],
];

/** Merges the letters by which Latin transliterations of one name differ. */
const LATIN_SPELLINGS: Replacement[] = [
  [/s[hy]/g, 's'],
  [/dj/g, 'j'],
  [/([dtkg])h/g, '$1'],
  [/q/g, 'k'],
  [/ee|y/g, 'i'],
  [/oe|o/g, 'u'],
  [/e/g, 'a'],
  [/([a-z])\1+/g, '$1'],
  [/(...a)h$/, '$1'],
];

/** Splits compound names and drops the article, so that a space between the parts changes nothing. */
const COMPOUND_NAMES: Replacement[] = [
  [/^(عبد|ابو)(?=..)/, '$1 '],
  [/(الدين|الله)$/, ' $1'],
  [/(^| )ال/g, '$1'],
  [/^abd[aeiou]+(?:l|([rsnz])(?=\1|$))?/, 'abd '],
  [/[aeu][dl]d(?:ee|i)ne?$/, ' din'],
  [/[au]llah$/, ' lah'],
  [/^[aeu]l(?=$|[^aeiouy ].{3})/, ''],
];

/** Common names whose spellings the rules above do not merge. The first of each row stands for all. */
const NAME_VARIANTS = [
  ['muhammad', 'mohd', 'muhd', 'md', 'moch', 'mochamad', 'mehmet'],
  ['ahmad', 'achmad', 'akhmad', 'ahmet'],
  ['yusuf', 'youssef', 'yousif'],
  ['aisha', 'ayesha', 'aicha'],
  ['fatima', 'fatma', 'fatema'],
  ['husain', 'husein', 'hussin', 'husen'],
  ['ibrahim', 'ebrahim'],
  ['sulaiman', 'soliman', 'suleman'],
  ['khalid', 'khaled'],
  ['tariq', 'tarek'],
  ['salih', 'saleh', 'soleh'],
  ['nasir', 'nasser'],
  ['adil', 'adel'],
  ['qasim', 'kassem'],
] as const;

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Lower-cases `word` and removes diacritics and the differences between Arabic and Urdu letter forms. */
export function foldLetters(word: string): string {
  return applyReplacements(normalizeText(word).toLowerCase().normalize('NFD'), LETTER_FORMS);
}

export function foldSpelling(foldedWord: string): string {
  return applyReplacements(foldedWord, LATIN_SPELLINGS);
}

const CANONICAL_SPELLINGS = new Map(
  NAME_VARIANTS.flatMap((variants) =>
    variants.map((variant) => [foldSpelling(variant), foldSpelling(variants[0])] as const),
  ),
);

/** Returns the parts of a name in the one form that all its usual spellings share. */
export function toCanonicalParts(foldedWord: string): string[] {
  return applyReplacements(foldedWord, COMPOUND_NAMES)
    .split(' ')
    .filter((part) => part !== '')
    .map(foldSpelling)
    .map((part) => CANONICAL_SPELLINGS.get(part) ?? part);
}
