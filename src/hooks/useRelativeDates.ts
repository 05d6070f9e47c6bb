import { useTranslation } from 'react-i18next';
import { DAY_MS, getOperationalDate } from '../../server/src/rules/operationalDay';
import { useFormatters } from '../i18n/useFormatters';
import { useAppServices } from './useAppServices';

const DAY_NAME_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

interface RelativeDates {
  /** "Today", "Tomorrow", "Yesterday" or "Fri 23 Apr". */
  formatDay: (value: string | Date) => string;
  /** "Today, 09:30". */
  formatDayAndTime: (value: string | Date) => string;
  /** "09:30" today, and "20 Apr, 23:50" on any other day. */
  formatRecentTime: (value: string | Date) => string;
}

/** Formats dates relative to the current day in Riyadh. */
export function useRelativeDates(): RelativeDates {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock } = useAppServices();

  function countDaysFromToday(value: string | Date): number {
    return (
      (Date.parse(getOperationalDate(new Date(value))) -
        Date.parse(getOperationalDate(clock.getNow()))) /
      DAY_MS
    );
  }

  function formatDay(value: string | Date): string {
    const dayNameKey = DAY_NAME_KEYS[countDaysFromToday(value) + 1];
    return dayNameKey ? t(dayNameKey) : formatDate(value, 'weekdayDate');
  }

  function appendTime(day: string, value: string | Date): string {
    return t('common.dayAndTime', { day, time: formatDate(value, 'time') });
  }

  return {
    formatDay,
    formatDayAndTime: (value) => appendTime(formatDay(value), value),
    formatRecentTime: (value) =>
      countDaysFromToday(value) === 0
        ? formatDate(value, 'time')
        : appendTime(formatDate(value, 'shortDate'), value),
  };
}
