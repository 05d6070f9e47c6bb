import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Flight } from '../../../../src/api/generated/api';
import { AdminListScreen } from '../../../../src/components/domain/admin/AdminListScreen';
import { FlightUpdateSheet } from '../../../../src/components/domain/admin/FlightUpdateSheet';
import { FlightHeading } from '../../../../src/components/domain/flights/FlightHeading';
import { FilterChip, FilterChipRow } from '../../../../src/components/ui/FilterChip';
import type { IconAction } from '../../../../src/components/ui/IconButton';
import { SurfaceCard } from '../../../../src/components/ui/SurfaceCard';
import { useWorkingDate } from '../../../../src/hooks/useDashboard';
import { useFlightList } from '../../../../src/hooks/useFlights';
import { useSearchText } from '../../../../src/hooks/useSearchText';
import { useFormatters } from '../../../../src/i18n/useFormatters';

export default function AdminFlightsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useWorkingDate();
  const searchText = useSearchText();
  const [showsPastFlights, setShowsPastFlights] = useState(false);
  const [selectedFlight, setSelectedFlight] = useState<Flight | null>(null);
  const flights = useFlightList({
    search: searchText.search,
    fromDate: showsPastFlights ? undefined : today,
  });
  const importAction: IconAction = {
    icon: 'cloud-upload-outline',
    label: t('imports.flights.title'),
    onPress: () => router.navigate('/admin/flights/import'),
  };
  return (
    <>
      <AdminListScreen
        resource="flights"
        source={flights}
        searchText={searchText}
        onAdd={() => router.navigate('/admin/flights/new')}
        secondaryAction={importAction}
        emptyAction={importAction}
        itemLayout="cards"
        sections={{ getKey: (flight) => formatDate(flight.arrivalAt, 'fullDate') }}
        header={
          <FilterChipRow>
            <FilterChip
              label={t('admin.flights.upcoming')}
              isSelected={!showsPastFlights}
              onPress={() => setShowsPastFlights(false)}
            />
            <FilterChip
              label={t('common.all')}
              isSelected={showsPastFlights}
              onPress={() => setShowsPastFlights(true)}
            />
          </FilterChipRow>
        }
        renderItem={(flight) => (
          <SurfaceCard onPress={() => setSelectedFlight(flight)}>
            <FlightHeading flight={flight} />
          </SurfaceCard>
        )}
      />
      {selectedFlight && (
        <FlightUpdateSheet flight={selectedFlight} onClose={() => setSelectedFlight(null)} />
      )}
    </>
  );
}
