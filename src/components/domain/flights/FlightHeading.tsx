import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE_MS } from '../../../../server/src/rules/operationalDay';
import type { Flight } from '../../../api/generated/api';
import { useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { FLIGHT_STATUS_APPEARANCE } from './flightAppearance';

/** A flight's code, route, arrival time, delay and status. */
export function FlightHeading({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRoute, joinDetails } = useFormatters();
  const delayMinutes = Math.round(
    (Date.parse(flight.arrivalAt) - Date.parse(flight.scheduledArrival)) / MINUTE_MS,
  );
  return (
    <View style={layout.row}>
      <IconTile icon="airplane" />
      <View style={layout.fill}>
        <AppText variant="code">{flight.flightCode}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(formatRoute(flight), formatDate(flight.arrivalAt, 'time'))}
        </AppText>
        {delayMinutes !== 0 && (
          <AppText variant="captionBold" color="warning">
            {t(delayMinutes > 0 ? 'flights.late' : 'flights.early', {
              count: Math.abs(delayMinutes),
            })}
          </AppText>
        )}
      </View>
      <StatusIndicator
        {...FLIGHT_STATUS_APPEARANCE[flight.status]}
        label={t(`flights.status.${flight.status}`)}
      />
    </View>
  );
}
