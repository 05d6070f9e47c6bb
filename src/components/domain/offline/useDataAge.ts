import { useTranslation } from 'react-i18next';
import type { DataSource } from '../../../hooks/useApiQuery';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRelativeDates } from '../../../hooks/useRelativeDates';

/** Returns the text that says when `source` was read, or undefined while it has no data. */
export function useDataAge(source: DataSource<unknown> | undefined): string | undefined {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { formatRecentTime } = useRelativeDates();
  if (source?.data === undefined) return undefined;
  return t('offline.dataAge', { time: formatRecentTime(clock.toServerTime(source.updatedAtMs)) });
}
