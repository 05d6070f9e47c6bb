import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CITIES } from '../../../../server/src/rules/enums';
import { ListItem } from '../../ui/ListItem';
import { RowGroup } from '../../ui/RowGroup';
import { HotelList } from './HotelList';
import type { HotelSelection } from './useHotelSelection';

/** The city step, or the hotel step once a city is chosen. */
export function HotelPicker({ selection }: { selection: HotelSelection }): ReactNode {
  const { t } = useTranslation();
  if (selection.city) return <HotelList city={selection.city} onSelect={selection.selectHotel} />;
  return (
    <ScrollView>
      <RowGroup>
        {CITIES.map((city) => (
          <ListItem
            key={city}
            icon="location-outline"
            title={t(`housing.cityName.${city}`)}
            onPress={() => selection.selectCity(city)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}
