import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pilgrim } from '../../../api/generated/api';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { ListItem } from '../../ui/ListItem';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { PILGRIM_STATUS_APPEARANCE } from './pilgrimAppearance';

interface PilgrimListItemProps {
  pilgrim: Pilgrim;
  /** Shows the flight and group instead of the document number, for a list that mixes flights. */
  showsTrip?: boolean;
  /** Opens Pilgrim Detail by default. Pass a stable function, so that unchanged rows do not re-render. */
  onPress?: (pilgrim: Pilgrim) => void;
}

function openPilgrim(pilgrim: Pilgrim): void {
  router.navigate(`/pilgrims/${pilgrim.id}`);
}

export const PilgrimListItem = memo(function PilgrimListItem({
  pilgrim,
  showsTrip,
  onPress = openPilgrim,
}: PilgrimListItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const arrival = pilgrim.flightArrivalAt ?? pilgrim.arrivalDate;
  const birthText = pilgrim.birthYear !== null && t('pilgrims.born', { year: pilgrim.birthYear });
  const subtitle = showsTrip
    ? joinLines(
        joinDetails(pilgrim.flightCode, arrival && formatDate(arrival, 'shortDate')),
        joinDetails(pilgrim.groupName, birthText),
      )
    : joinDetails(pilgrim.passportNo ?? pilgrim.nationalId ?? pilgrim.cardCode, birthText);
  return (
    <ListItem
      title={pilgrim.fullName}
      subtitle={subtitle}
      onPress={() => onPress(pilgrim)}
      trailing={
        <View style={layout.indicatorColumn}>
          <StatusIndicator
            {...PILGRIM_STATUS_APPEARANCE[pilgrim.status]}
            label={t(`pilgrims.status.${pilgrim.status}`)}
          />
          {pilgrim.needsWheelchair && (
            <StatusIndicator icon="accessibility" tone="warning" label={t('pilgrims.wheelchair')} />
          )}
        </View>
      }
    />
  );
});
