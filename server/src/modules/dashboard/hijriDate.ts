const hijriFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Converts a Gregorian `YYYY-MM-DD` to the Umm al-Qura date in the same format. */
export function toHijriDate(date: string): string {
  const parts = hijriFormat.formatToParts(new Date(date));
  const { year, month, day } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  return `${year}-${month}-${day}`;
}
