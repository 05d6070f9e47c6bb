import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeFlightCounts } from '../../../../server/src/rules/dashboardTotals';
import { countPilgrims } from '../../../domain/dashboard';
import type { FlightManifest } from '../../../hooks/useFlights';
import { InlineAlert } from '../../ui/InlineAlert';
import { SummaryCard } from '../../ui/SummaryCard';
import { FLIGHT_STATUS_APPEARANCE } from './flightAppearance';

export function FlightSummary({ flight, pilgrims }: FlightManifest): ReactNode {
  const { t } = useTranslation();
  const { receivedCount, expectedCount, pilgrimCount } = mergeFlightCounts(
    flight,
    countPilgrims(pilgrims),
  );
  const hasCountMismatch = flight.expectedCount > 0 && flight.expectedCount !== pilgrimCount;
  return (
    <>
      <SummaryCard
        title={t('dashboard.pilgrimsReceived')}
        badge={{
          icon: FLIGHT_STATUS_APPEARANCE[flight.status].icon,
          label: t(`flights.status.${flight.status}`),
        }}
        count={receivedCount}
        totalCount={expectedCount}
      />
      {hasCountMismatch && (
        <InlineAlert
          tone="warning"
          title={t('flights.countMismatch', { expectedCount: flight.expectedCount, pilgrimCount })}
        />
      )}
    </>
  );
}
