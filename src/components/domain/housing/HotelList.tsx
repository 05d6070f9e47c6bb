import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City, Hotel } from '../../../api/generated/api';
import { useHotelList } from '../../../hooks/useHousing';
import { useSearchText } from '../../../hooks/useSearchText';
import { useFormatters } from '../../../i18n/useFormatters';
import { ListItem } from '../../ui/ListItem';
import { SearchField } from '../../ui/SearchField';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { useOpenAdminAction } from '../common/useOpenAdminAction';
import { LiveDataList } from './LiveDataList';

interface HotelListProps {
  /** Without a city, the list shows every city's hotels. */
  city?: City;
  onSelect: (hotel: Hotel) => void;
}

export function HotelList({ city, onSelect }: HotelListProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { search, fieldProps } = useSearchText();
  const hotels = useHotelList({ city, search });
  const openAdminAction = useOpenAdminAction();
  return (
    <>
      <SearchField label={t('housing.searchHotels')} {...fieldProps} />
      <LiveDataList
        source={hotels}
        getItemKey={(hotel) => hotel.id}
        isFiltered={search !== ''}
        empty={{
          icon: 'business-outline',
          title: t('housing.noHotels'),
          message: t('housing.noHotelsHint'),
          action: openAdminAction,
        }}
        renderItem={(hotel) => (
          <ListItem
            title={hotel.name}
            subtitle={joinDetails(
              t(`housing.cityName.${hotel.city}`),
              t('housing.roomCount', { count: hotel.roomCount }),
            )}
            trailing={
              <StatusIndicator
                icon="bed-outline"
                tone={hotel.freeBedCount > 0 ? 'success' : 'neutral'}
                label={t('housing.freeBedCount', { count: hotel.freeBedCount })}
              />
            }
            onPress={() => onSelect(hotel)}
          />
        )}
      />
    </>
  );
}
