import { useTranslation } from 'react-i18next';
import { useGuideList } from '../../../hooks/useAdminRecords';
import type { DataSource } from '../../../hooks/useApiQuery';
import { useWorkingDate } from '../../../hooks/useDashboard';
import { useFlightList } from '../../../hooks/useFlights';
import { useStaffList, useTeamList } from '../../../hooks/useStaff';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Option } from '../../ui/OptionSheet';

function toOptionSource<TRecord>(
  source: DataSource<TRecord[]>,
  toOption: (record: TRecord) => Option,
): DataSource<Option[]> {
  return { ...source, data: source.data?.map(toOption) };
}

/** Lists flights from today on; a search also finds earlier ones. */
export function useFlightOptions(search: string): DataSource<Option[]> {
  const { formatDate, formatRoute, joinDetails } = useFormatters();
  const today = useWorkingDate();
  return toOptionSource(useFlightList(search ? { search } : { fromDate: today }), (flight) => ({
    value: flight.id,
    label: joinDetails(flight.flightCode, formatDate(flight.arrivalAt, 'shortDate')),
    description: joinDetails(formatRoute(flight), formatDate(flight.arrivalAt, 'time')),
  }));
}

export function useStaffOptions(search: string): DataSource<Option[]> {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  return toOptionSource(useStaffList({ search, active: true }), (member) => ({
    value: member.id,
    label: member.name,
    description: joinDetails(t(`common.role.${member.role}`), member.teamName),
  }));
}

export function useTeamOptions(search: string): DataSource<Option[]> {
  const { t } = useTranslation();
  return toOptionSource(useTeamList({ search }), (team) => ({
    value: team.id,
    label: team.name,
    description: t('common.memberCount', { count: team.memberCount }),
  }));
}

export function useGuideOptions(search: string): DataSource<Option[]> {
  const { formatDate } = useFormatters();
  return toOptionSource(useGuideList({ search }), (guide) => ({
    value: guide.id,
    label: guide.name,
    description: formatDate(guide.onDutyDate, 'fullDate'),
  }));
}
