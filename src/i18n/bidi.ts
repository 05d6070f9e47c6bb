const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const ARABIC_SCRIPT = /[\u0600-\u06FF]/;

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT.test(text);
}

/**
 * Keeps a value from reordering with the sentence around it: after an Arabic word, room `101-A`
 * would show as `A-101`. For display only.
 */
export function isolateValue(value: string, isRtlSentence: boolean): string {
  if (hasArabicScript(value) === isRtlSentence) return value;
  return (isRtlSentence ? LEFT_TO_RIGHT_ISOLATE : FIRST_STRONG_ISOLATE) + value + POP_ISOLATE;
}
