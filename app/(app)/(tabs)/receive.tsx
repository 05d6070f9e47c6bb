import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { ContinuousReceive } from '../../../src/components/domain/reception/ContinuousReceive';
import { FlightChooser } from '../../../src/components/domain/reception/FlightChooser';
import { SingleReceive } from '../../../src/components/domain/reception/SingleReceive';
import { useCacheSummary } from '../../../src/components/domain/reception/useCacheSummary';
import { IconButton } from '../../../src/components/ui/IconButton';
import { SegmentedControl } from '../../../src/components/ui/SegmentedControl';
import { findCachedFlight } from '../../../src/domain/pilgrimCache';
import { usePilgrimCache } from '../../../src/hooks/usePilgrimCache';
import { useFormatters } from '../../../src/i18n/useFormatters';

const MODES = ['single', 'continuous'] as const;

export default function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRoute, joinDetails } = useFormatters();
  const cache = usePilgrimCache();
  const cacheSummary = useCacheSummary();
  const [mode, setMode] = useState<(typeof MODES)[number]>('single');
  const [flightId, setFlightId] = useState<string | null>(null);
  const flight = mode === 'continuous' ? findCachedFlight(cache, flightId) : undefined;
  return (
    <AppScreen
      isTabScreen
      title={t('reception.title')}
      subtitle={flight ? joinDetails(flight.flightCode, formatRoute(flight)) : cacheSummary}
      actions={
        <>
          {flight && (
            <IconButton
              icon="airplane-outline"
              label={t('reception.changeFlight')}
              onPress={() => setFlightId(null)}
            />
          )}
          <IconButton
            icon="search-outline"
            label={t('reception.findByName')}
            onPress={() => router.navigate('/pilgrims/search')}
          />
        </>
      }
    >
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`reception.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'single' && <SingleReceive />}
      {mode === 'continuous' &&
        (flight ? (
          <ContinuousReceive key={flight.id} flight={flight} />
        ) : (
          <FlightChooser onSelect={setFlightId} />
        ))}
    </AppScreen>
  );
}
