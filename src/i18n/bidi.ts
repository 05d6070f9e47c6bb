// Each opens with a mark of the sentence's direction, so that a leading value cannot set it.
const ISOLATE_IN_RTL_SENTENCE = '\u200F\u2066';
const ISOLATE_IN_LTR_SENTENCE = '\u200E\u2068';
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
  return (isRtlSentence ? ISOLATE_IN_RTL_SENTENCE : ISOLATE_IN_LTR_SENTENCE) + value + POP_ISOLATE;
}
