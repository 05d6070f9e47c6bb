import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCacheRange } from '../../../../server/src/rules/operationalDay';
import type { Dashboard } from '../../../api/generated/api';
import { useAppServices } from '../../../hooks/useAppServices';
import { useWorkingDate } from '../../../hooks/useDashboard';
import { usePilgrimCache } from '../../../hooks/usePilgrimCache';
import { formatProgress } from '../../../i18n/numbers';
import { layout } from '../../../theme/layout';
import type { IconName } from '../../ui/AppIcon';
import { StatTile } from '../../ui/StatTile';
import { SummaryCard } from '../../ui/SummaryCard';

const TILES = [
  { field: 'flightCount', icon: 'airplane-outline' },
  { field: 'expectedCount', icon: 'people-outline' },
  { field: 'receivedCount', icon: 'checkmark-circle-outline' },
  { field: 'housedCount', icon: 'bed-outline' },
  { field: 'individualCount', icon: 'person-outline' },
  { field: 'guideCount', icon: 'flag-outline' },
] as const;

function useOfflineBadge(date: string): { icon: IconName; label: string } | undefined {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { manifest, downloadProgress } = usePilgrimCache();
  if (date !== useWorkingDate()) return undefined;
  const coversCurrentArrivals =
    manifest?.isComplete &&
    clock.getNow() < getCacheRange(clock.toServerTime(manifest.refreshedAtMs)).end;
  if (coversCurrentArrivals) return { icon: 'cloud-done-outline', label: t('offline.ready') };
  if (downloadProgress === null)
    return { icon: 'cloud-offline-outline', label: t('offline.notReady') };
  return {
    icon: 'cloud-download-outline',
    label: t('offline.downloading', { percent: formatProgress(downloadProgress, 1) }),
  };
}

export function DashboardSummary({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const offlineBadge = useOfflineBadge(dashboard.date);
  return (
    <>
      <SummaryCard
        title={t('dashboard.pilgrimsReceived')}
        badge={offlineBadge}
        count={dashboard.receivedCount}
        totalCount={dashboard.expectedCount}
      />
      <View style={layout.wrappingRow}>
        {TILES.map(({ field, icon }) => (
          <StatTile
            key={field}
            icon={icon}
            label={t(`dashboard.${field}`)}
            value={dashboard[field]}
          />
        ))}
      </View>
      <View style={layout.wrappingRow}>
        <StatTile
          icon="hourglass-outline"
          label={t('flights.filter.received')}
          value={dashboard.awaitingRoomCount}
          onPress={() => router.navigate('/housing')}
        />
        <StatTile
          icon="alert-circle-outline"
          label={t('issues.openIssues')}
          value={dashboard.openIssueCount}
          onPress={() => router.navigate('/issues')}
        />
      </View>
    </>
  );
}
