import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminListScreen } from '../../../../src/components/domain/admin/AdminListScreen';
import { RESOURCE_ICONS } from '../../../../src/components/domain/admin/resourceIcons';
import { ListItem } from '../../../../src/components/ui/ListItem';
import { useHotelList } from '../../../../src/hooks/useHousing';
import { useSearchText } from '../../../../src/hooks/useSearchText';
import { useFormatters } from '../../../../src/i18n/useFormatters';

export default function AdminHotelsScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const searchText = useSearchText();
  const hotels = useHotelList({ search: searchText.search });
  return (
    <AdminListScreen
      resource="hotels"
      source={hotels}
      searchText={searchText}
      onAdd={() => router.navigate('/admin/hotels/new')}
      renderItem={(hotel) => (
        <ListItem
          icon={RESOURCE_ICONS.hotels}
          title={hotel.name}
          subtitle={joinDetails(
            t(`housing.cityName.${hotel.city}`),
            t('housing.roomCount', { count: hotel.roomCount }),
            t('admin.rooms.bedCount', { count: hotel.bedCount }),
          )}
          onPress={() => router.navigate(`/admin/hotels/${hotel.id}`)}
        />
      )}
    />
  );
}
