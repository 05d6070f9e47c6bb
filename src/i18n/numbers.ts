import type { Language } from '../../server/src/rules/enums';

// Latin digits in every language, as on documents and doors. Indonesian reads a comma as the
// decimal separator, so it groups with a full stop.
const DEFAULT_NUMBER_FORMAT = new Intl.NumberFormat('en-US');
const INDONESIAN_NUMBER_FORMAT = new Intl.NumberFormat('id-ID');

export function formatNumber(value: number, language: Language): string {
  return (language === 'id' ? INDONESIAN_NUMBER_FORMAT : DEFAULT_NUMBER_FORMAT).format(value);
}

export function formatRatio(count: number, totalCount: number): string {
  return `${count}/${totalCount}`;
}

/** Rounds down, so that 100% means that nobody is missing. */
export function formatProgress(count: number, totalCount: number): string {
  return `${totalCount === 0 ? 0 : Math.min(100, Math.floor((count * 100) / totalCount))}%`;
}
