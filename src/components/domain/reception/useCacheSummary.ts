import { useTranslation } from 'react-i18next';
import { countCachedPilgrims } from '../../../domain/pilgrimCache';
import { useAppServices } from '../../../hooks/useAppServices';
import { usePilgrimCache } from '../../../hooks/usePilgrimCache';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { useFormatters } from '../../../i18n/useFormatters';

/** Says how many pilgrims are cached and since when; undefined before the first download. */
export function useCacheSummary(): string | undefined {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { joinDetails } = useFormatters();
  const { formatRecentTime } = useRelativeDates();
  const cache = usePilgrimCache();
  if (!cache.manifest) return undefined;
  return joinDetails(
    t('reception.cachedCount', { count: countCachedPilgrims(cache) }),
    formatRecentTime(clock.toServerTime(cache.manifest.refreshedAtMs)),
  );
}
