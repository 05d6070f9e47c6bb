import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminListScreen } from '../../../../../src/components/domain/admin/AdminListScreen';
import { RESOURCE_ICONS } from '../../../../../src/components/domain/admin/resourceIcons';
import { AppButton } from '../../../../../src/components/ui/AppButton';
import { AppText } from '../../../../../src/components/ui/AppText';
import { ListItem } from '../../../../../src/components/ui/ListItem';
import { useRoomList } from '../../../../../src/hooks/useAdminRecords';
import { useHotel } from '../../../../../src/hooks/useHousing';
import { useSearchText } from '../../../../../src/hooks/useSearchText';
import { formatRatio } from '../../../../../src/i18n/numbers';
import { useFormatters } from '../../../../../src/i18n/useFormatters';

export default function AdminRoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const searchText = useSearchText();
  const hotel = useHotel(id).data;
  const rooms = useRoomList({ hotelId: id, search: searchText.search });
  const rangeAction = {
    label: t('admin.roomRange.title'),
    onPress: () => router.navigate(`/admin/hotels/${id}/room-range`),
  };
  return (
    <AdminListScreen
      resource="rooms"
      subtitle={
        hotel && joinDetails(hotel.name, t('housing.roomCount', { count: hotel.roomCount }))
      }
      source={rooms}
      searchText={searchText}
      onAdd={() => router.navigate(`/admin/hotels/${id}/new-room`)}
      secondaryAction={{
        icon: 'create-outline',
        label: t('admin.hotels.edit'),
        onPress: () => router.navigate(`/admin/hotels/${id}/edit`),
      }}
      emptyAction={rangeAction}
      header={
        !!rooms.data?.length && (
          <AppButton {...rangeAction} variant="secondary" icon="layers-outline" isCompact />
        )
      }
      renderItem={(room) => (
        <ListItem
          icon={room.isAccessible ? 'accessibility' : RESOURCE_ICONS.rooms}
          title={t('housing.roomTitle', { number: room.number })}
          subtitle={joinDetails(
            t(`housing.roomGender.${room.gender}`),
            t('admin.rooms.bedCount', { count: room.capacity }),
            room.isAccessible && t('housing.accessible'),
          )}
          trailing={
            <AppText variant="code">{formatRatio(room.occupants.length, room.capacity)}</AppText>
          }
          hasChevron
          onPress={() => router.navigate(`/admin/rooms/${room.id}`)}
        />
      )}
    />
  );
}
