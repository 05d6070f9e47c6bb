import { normalizeText } from '../../../rules/text.ts';

const INVISIBLE_CHARACTERS = /[^\P{Cc}\s]|\u00AD/gu;
const EMPTY_PLACEHOLDER = /^([-–—]+|#?n\/a|null|#(ref|value|name)[!?])$/i;
/** Spreadsheets keep a cell as text by writing `="0123"` or `'0123`. */
const TEXT_FORMULA = /^="(.*)"$/;
const TEXT_PREFIX = /^'(?=[\d=+@-])/;
const ARABIC_LETTER_VARIANTS: Record<string, string> = {
  ة: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ۃ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ـ: '',
};
const ARABIC_LETTER_VARIANT = new RegExp(`[${Object.keys(ARABIC_LETTER_VARIANTS).join('')}]`, 'g');

/** Returns the text that a reader sees in `cell`, or '' for a placeholder. Line breaks remain. */
export function cleanCell(cell: string): string {
  if (cell === '') return cell;
  const text = normalizeText(cell.toWellFormed().replace(INVISIBLE_CHARACTERS, ''))
    .replace(TEXT_FORMULA, '$1')
    .replace(TEXT_PREFIX, '');
  return EMPTY_PLACEHOLDER.test(text) ? '' : text;
}

/** Drops case, spaces, punctuation, diacritics and the spelling variants of Arabic letters. */
export function toMatchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(ARABIC_LETTER_VARIANT, (letter) => ARABIC_LETTER_VARIANTS[letter] ?? letter);
}

/** Undoes a spreadsheet's number format on a whole number below a million: `1,950.00` is `1950`. */
export function stripNumberFormat(text: string): string {
  return text.replace(/^(\d{1,3})(?:[,. ٬]?(\d{3}))?(?:[.,]0{1,2})?$/, '$1$2');
}

/** True for text that was decoded, or saved, with an encoding that lacks its letters. */
export function hasEncodingDamage(text: string): boolean {
  return text.includes('\uFFFD') || /^\?[?\s]*$/.test(text);
}

export type FindValue<TValue> = (text: string) => TValue | undefined;

/** Returns a lookup from any synonym to its value. A synonym of two values finds neither. */
export function createSynonymLookup<TValue>(
  values: readonly TValue[],
  listSynonyms: (value: TValue) => string[],
): FindValue<TValue> {
  const valuesByKey = new Map<string, TValue | undefined>();
  for (const value of values) {
    for (const key of new Set(listSynonyms(value).map(toMatchKey))) {
      valuesByKey.set(key, valuesByKey.has(key) ? undefined : value);
    }
  }
  return (text) => valuesByKey.get(toMatchKey(text));
}
