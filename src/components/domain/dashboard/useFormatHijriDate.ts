import { useTranslation } from 'react-i18next';

const HIJRI_MONTHS = [
  '01',
  '02',
  '03',
  '04',
  '05',
  '06',
  '07',
  '08',
  '09',
  '10',
  '11',
  '12',
] as const;

/** Returns a function that formats the server's `1448-11-14` as "14 Dhu al-Qa‘dah 1448". */
export function useFormatHijriDate(): (hijriDate: string) => string | undefined {
  const { t } = useTranslation();
  return (hijriDate) => {
    const [year, monthText, day] = hijriDate.split('-');
    const month = HIJRI_MONTHS.find((hijriMonth) => hijriMonth === monthText);
    return month && `${Number(day)} ${t(`dashboard.hijriMonth.m${month}`)} ${year}`;
  };
}
