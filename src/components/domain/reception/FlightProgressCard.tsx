import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeFlightCounts } from '../../../../server/src/rules/dashboardTotals';
import type { Flight } from '../../../api/generated/api';
import { countPilgrims } from '../../../domain/dashboard';
import { useFlightManifest } from '../../../hooks/useFlights';
import { formatRatio } from '../../../i18n/numbers';
import { layout } from '../../../theme/layout';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { InlineAlert } from '../../ui/InlineAlert';
import { ProgressBar } from '../../ui/ProgressBar';
import { SurfaceCard } from '../../ui/SurfaceCard';

/** The flight's live count; opens the list of who is still expected. */
export function FlightProgressCard({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const pilgrims = useFlightManifest(flight.id).data?.pilgrims;
  if (!pilgrims)
    return (
      <InlineAlert
        tone="warning"
        icon="cloud-download-outline"
        title={t('reception.flightNotDownloaded')}
        message={t('reception.flightNotDownloadedHint')}
      />
    );
  const { receivedCount, expectedCount } = mergeFlightCounts(flight, countPilgrims(pilgrims));
  const count = expectedCount - receivedCount;
  return (
    <SurfaceCard onPress={() => router.navigate(`/flights/${flight.id}?status=expected`)}>
      <View style={layout.spreadRow}>
        <AppText variant="figure">{formatRatio(receivedCount, expectedCount)}</AppText>
        <View style={layout.tightRow}>
          <AppText variant="bodyBold" color="primary">
            {count > 0 ? t('reception.stillExpected', { count }) : t('flights.nobodyMissing')}
          </AppText>
          <AppIcon name="chevron-forward" color="primary" />
        </View>
      </View>
      <ProgressBar progress={receivedCount / expectedCount} />
    </SurfaceCard>
  );
}
