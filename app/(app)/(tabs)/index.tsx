import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DashboardFlight } from '../../../src/api/generated/api';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../src/components/domain/common/DataList';
import { useOpenAdminAction } from '../../../src/components/domain/common/useOpenAdminAction';
import { CalendarSheet } from '../../../src/components/domain/dashboard/CalendarSheet';
import { DashboardSummary } from '../../../src/components/domain/dashboard/DashboardSummary';
import { useFormatHijriDate } from '../../../src/components/domain/dashboard/useFormatHijriDate';
import { FlightListItem } from '../../../src/components/domain/flights/FlightListItem';
import { NotificationBell } from '../../../src/components/domain/notifications/NotificationBell';
import { IconButton } from '../../../src/components/ui/IconButton';
import { useDisclosure } from '../../../src/components/ui/useDisclosure';
import { useDashboard, useWorkingDate } from '../../../src/hooks/useDashboard';
import { useRelativeDates } from '../../../src/hooks/useRelativeDates';
import { useFormatters } from '../../../src/i18n/useFormatters';

export default function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const { formatDay } = useRelativeDates();
  const formatHijriDate = useFormatHijriDate();
  const openAdminAction = useOpenAdminAction();
  const calendar = useDisclosure();
  const workingDate = useWorkingDate();
  // Null follows the working date across midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const date = pickedDate ?? workingDate;
  const source = useDashboard(date);
  const dashboard = source.data;
  const isToday = date === workingDate;

  function getSectionTitle(flight: DashboardFlight): string {
    if (dashboard?.overnightFlights?.includes(flight)) return formatDay(flight.arrivalAt);
    return t(isToday ? 'dashboard.todaysFlights' : 'dashboard.flightCount');
  }

  const flights =
    dashboard &&
    [...dashboard.flights, ...(dashboard.overnightFlights ?? [])].sort(
      (first, second) => Date.parse(first.arrivalAt) - Date.parse(second.arrivalAt),
    );
  return (
    <AppScreen
      isTabScreen
      isScrollable={false}
      title={formatDay(date)}
      subtitle={joinDetails(
        formatDate(date, isToday ? 'weekdayDate' : 'fullDate'),
        dashboard && formatHijriDate(dashboard.hijriDate),
      )}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('dashboard.chooseDate')}
            onPress={calendar.open}
          />
          <NotificationBell />
        </>
      }
      source={source}
    >
      <DataList
        source={{ ...source, data: flights }}
        header={dashboard && <DashboardSummary dashboard={dashboard} />}
        itemLayout="cards"
        sections={{ getKey: getSectionTitle }}
        getItemKey={(flight) => flight.id}
        renderItem={(flight) => <FlightListItem flight={flight} />}
        empty={{
          icon: 'airplane-outline',
          title: t(isToday ? 'dashboard.noFlightsToday' : 'dashboard.noFlightsOnDay'),
          message: t('dashboard.noFlightsHint'),
          action: openAdminAction,
        }}
      />
      {calendar.isOpen && (
        <CalendarSheet
          date={date}
          today={workingDate}
          onSelect={(selectedDate) =>
            setPickedDate(selectedDate === workingDate ? null : selectedDate)
          }
          onClose={calendar.close}
        />
      )}
    </AppScreen>
  );
}
