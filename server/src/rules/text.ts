const ARABIC_INDIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_AND_ZERO_WIDTH_MARKS =
  /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Applies NFKC, converts digits to ASCII, strips direction marks and trims. */
export function normalizeText(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both digit blocks start at a multiple of 16, so the remainder is the digit's value.
      .replace(ARABIC_INDIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(DIRECTION_AND_ZERO_WIDTH_MARKS, '')
      .trim()
  );
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the key by which group names and family codes compare, or null for empty text. */
export function toComparisonKey(text: string | null): string | null {
  return collapseWhitespace(normalizeText(text ?? '')).toLowerCase() || null;
}
