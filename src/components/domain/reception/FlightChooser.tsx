import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByNearestTime } from '../../../../server/src/rules/arrivalOrder';
import { useAppServices } from '../../../hooks/useAppServices';
import { useCacheSource, usePilgrimCache } from '../../../hooks/usePilgrimCache';
import { EmptyPlaceholder } from '../../ui/EmptyPlaceholder';
import { SectionTitle } from '../../ui/SectionTitle';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { PendingDataPlaceholder } from '../common/PendingDataPlaceholder';
import { FlightHeading } from '../flights/FlightHeading';

/** Lists the cached flights to scan, nearest arrival first. */
export function FlightChooser({ onSelect }: { onSelect: (flightId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { manifest } = usePilgrimCache();
  const source = useCacheSource(manifest?.flights);
  if (!source.data) return <PendingDataPlaceholder source={source} />;
  if (source.data.length === 0) {
    return (
      <EmptyPlaceholder
        icon="airplane-outline"
        title={t('dashboard.noFlightsToday')}
        message={t('dashboard.noFlightsHint')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('reception.chooseFlight')} />
      {sortByNearestTime(source.data, (flight) => flight.arrivalAt, clock.getNow()).map(
        (flight) => (
          <SurfaceCard key={flight.id} onPress={() => onSelect(flight.id)}>
            <FlightHeading flight={flight} />
          </SurfaceCard>
        ),
      )}
    </>
  );
}
