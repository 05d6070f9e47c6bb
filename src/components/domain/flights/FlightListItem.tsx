import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DashboardFlight } from '../../../api/generated/api';
import { formatRatio } from '../../../i18n/numbers';
import { layout } from '../../../theme/layout';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { FlightHeading } from './FlightHeading';

export function FlightListItem({ flight }: { flight: DashboardFlight }): ReactNode {
  const { t } = useTranslation();
  const { receivedCount, expectedCount, wheelchairCount } = flight;
  return (
    <SurfaceCard onPress={() => router.navigate(`/flights/${flight.id}`)}>
      <FlightHeading flight={flight} />
      <View style={layout.row}>
        {wheelchairCount > 0 && (
          <View
            accessible
            aria-label={t('flights.wheelchairCount', { count: wheelchairCount })}
            style={layout.tightRow}
          >
            <AppIcon name="accessibility" size={15} color="warning" />
            <AppText variant="captionBold" color="warning">
              {wheelchairCount}
            </AppText>
          </View>
        )}
        <View style={layout.fill}>
          <ProgressBar progress={receivedCount / expectedCount} />
        </View>
        <AppText variant="code">{formatRatio(receivedCount, expectedCount)}</AppText>
      </View>
    </SurfaceCard>
  );
}
