import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../server/src/rules/enums';
import { isRtlLanguage, selectLanguage } from '../domain/preferences';
import { isolateValue } from './bidi';
import { formatDate, type DateStyle } from './dates';
import { formatNumber } from './numbers';

type OptionalText = string | null | undefined | false;

/** Puts each non-empty text on its own line. */
export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}

export interface Formatters {
  language: Language;
  formatDate: (value: string | Date, style: DateStyle) => string;
  formatNumber: (value: number) => string;
  formatRoute: (flight: { originIata: string; arrivalIata: string }) => string;
  /** Joins the non-empty `parts` with middle dots, in reading order. */
  joinDetails: (...parts: OptionalText[]) => string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const language = selectLanguage([i18n.language]);
  return useMemo(() => {
    const isRtl = isRtlLanguage(language);
    return {
      language,
      formatDate: (value, style) => formatDate(value, style, language),
      formatNumber: (value) => formatNumber(value, language),
      formatRoute: ({ originIata, arrivalIata }) =>
        t('flights.route', { origin: originIata, destination: arrivalIata }),
      joinDetails(...parts) {
        return parts.flatMap((part) => (part ? isolateValue(part, isRtl) : [])).join(' · ');
      },
    };
  }, [language, t]);
}
