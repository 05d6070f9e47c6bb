import moment from 'moment';
// Under Metro, using a locale that was not imported statically is a fatal error.
import 'moment/locale/ar';
import 'moment/locale/id';
import 'moment/locale/ur';
import type { Language } from '../../server/src/rules/enums';
import { OPERATIONAL_UTC_OFFSET_MS, MINUTE_MS } from '../../server/src/rules/operationalDay';

// The Arabic locale would print Arabic-Indic digits, and each import switches the global locale.
moment.updateLocale('ar', { postformat: (text: string) => text });
moment.locale('en');

const DATE_PATTERNS = {
  time: 'HH:mm',
  dayOfMonth: 'D',
  month: 'MMM',
  shortDate: 'D MMM',
  weekdayDate: 'ddd D MMM',
  fullDate: 'D MMM YYYY',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats an instant, or a `YYYY-MM-DD` date, in Riyadh time. For display only: never send the result. */
export function formatDate(value: string | Date, style: DateStyle, language: Language): string {
  // Arabic does not abbreviate weekday names.
  const pattern =
    language === 'ar' ? DATE_PATTERNS[style].replace('ddd', 'dddd') : DATE_PATTERNS[style];
  return moment
    .utc(value)
    .utcOffset(OPERATIONAL_UTC_OFFSET_MS / MINUTE_MS)
    .locale(language)
    .format(pattern);
}

export type CalendarNames = Record<
  'monthNames' | 'monthNamesShort' | 'dayNames' | 'dayNamesShort',
  string[]
>;

export function getCalendarNames(language: Language): CalendarNames {
  const localeData = moment.localeData(language);
  return {
    monthNames: localeData.months(),
    monthNamesShort: localeData.monthsShort(),
    dayNames: localeData.weekdays(),
    dayNamesShort: localeData.weekdaysShort(),
  };
}
