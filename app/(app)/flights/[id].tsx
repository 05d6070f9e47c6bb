import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PILGRIM_STATUSES } from '../../../server/src/rules/enums';
import type { Pilgrim, PilgrimStatus } from '../../../src/api/generated/api';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../src/components/domain/common/DataList';
import {
  AssignGuideSheet,
  type FlightGroup,
} from '../../../src/components/domain/flights/AssignGuideSheet';
import { FlightSummary } from '../../../src/components/domain/flights/FlightSummary';
import { GroupHeader } from '../../../src/components/domain/flights/GroupHeader';
import { PilgrimListItem } from '../../../src/components/domain/pilgrims/PilgrimListItem';
import { AppText } from '../../../src/components/ui/AppText';
import { FilterChip, FilterChipRow } from '../../../src/components/ui/FilterChip';
import { SearchField } from '../../../src/components/ui/SearchField';
import { getGroupKey, groupPilgrims } from '../../../src/domain/flightRoster';
import { filterPilgrims } from '../../../src/domain/pilgrimSearch';
import { useAppServices } from '../../../src/hooks/useAppServices';
import { useFlightManifest } from '../../../src/hooks/useFlights';
import { useRelativeDates } from '../../../src/hooks/useRelativeDates';
import { useFormatters } from '../../../src/i18n/useFormatters';

export default function FlightScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRoute, joinDetails } = useFormatters();
  const { formatDayAndTime, formatRecentTime } = useRelativeDates();
  const { clock } = useAppServices();
  const params = useLocalSearchParams<{ id: string; status?: string }>();
  const [status, setStatus] = useState(
    PILGRIM_STATUSES.find((knownStatus) => knownStatus === params.status),
  );
  const [search, setSearch] = useState('');
  const [editedGroup, setEditedGroup] = useState<FlightGroup | null>(null);
  const source = useFlightManifest(params.id);
  const { flight, pilgrims = [] } = source.data ?? {};

  const filterByStatus = (filterStatus: PilgrimStatus | undefined): readonly Pilgrim[] =>
    filterStatus ? pilgrims.filter((pilgrim) => pilgrim.status === filterStatus) : pilgrims;
  const groups = groupPilgrims(filterPilgrims(filterByStatus(status), search));
  const isEveryoneReceived = status === 'expected' && pilgrims.length > 0 && search === '';

  const header = source.data && (
    <>
      <FlightSummary {...source.data} />
      <SearchField label={t('pilgrims.search')} value={search} onChangeText={setSearch} />
      <FilterChipRow>
        {[undefined, ...PILGRIM_STATUSES].map((chipStatus) => (
          <FilterChip
            key={chipStatus ?? 'all'}
            label={`${t(`flights.filter.${chipStatus ?? 'all'}`)} ${filterByStatus(chipStatus).length}`}
            isSelected={chipStatus === status}
            onPress={() => setStatus(chipStatus)}
          />
        ))}
      </FilterChipRow>
      <AppText variant="small" color="textMuted">
        {t('flights.listAge', { time: formatRecentTime(clock.toServerTime(source.updatedAtMs)) })}
      </AppText>
    </>
  );

  return (
    <AppScreen
      isScrollable={false}
      title={flight?.flightCode ?? t('pilgrims.field.flight')}
      subtitle={flight && joinDetails(formatRoute(flight), formatDayAndTime(flight.arrivalAt))}
      source={source}
    >
      <DataList
        source={{ ...source, data: flight && [...groups.values()].flat() }}
        header={header}
        sections={{
          getKey: getGroupKey,
          renderHeader: (pilgrim) => (
            <GroupHeader
              members={groups.get(getGroupKey(pilgrim)) ?? []}
              onAssignGuide={setEditedGroup}
            />
          ),
        }}
        getItemKey={(pilgrim) => pilgrim.id}
        renderItem={(pilgrim) => <PilgrimListItem pilgrim={pilgrim} />}
        isFiltered={pilgrims.length > 0 && !isEveryoneReceived}
        empty={
          isEveryoneReceived
            ? {
                icon: 'checkmark-done-outline',
                tone: 'success',
                title: t('flights.nobodyMissing'),
                message: t('flights.nobodyMissingHint'),
              }
            : {
                icon: 'people-outline',
                title: t('flights.noPilgrims'),
                message: t('flights.noPilgrimsHint'),
              }
        }
      />
      {editedGroup && <AssignGuideSheet group={editedGroup} onClose={() => setEditedGroup(null)} />}
    </AppScreen>
  );
}
