// Latin digits in every language, as on documents and doors.
const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatRatio(count: number, totalCount: number): string {
  return `${formatNumber(count)}/${formatNumber(totalCount)}`;
}

/** Rounds down, so that 100% means that nobody is missing. */
export function formatProgress(count: number, totalCount: number): string {
  return `${totalCount === 0 ? 0 : Math.min(100, Math.floor((count * 100) / totalCount))}%`;
}
