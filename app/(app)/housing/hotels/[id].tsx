import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import { HotelOccupantList } from '../../../../src/components/domain/housing/HotelOccupantList';
import { RoomGrid } from '../../../../src/components/domain/housing/RoomGrid';
import { RoomingListButton } from '../../../../src/components/domain/housing/RoomingListButton';
import { SegmentedControl } from '../../../../src/components/ui/SegmentedControl';
import { useHotel } from '../../../../src/hooks/useHousing';
import { useRoomingList } from '../../../../src/hooks/useRoomingList';
import { useFormatters } from '../../../../src/i18n/useFormatters';

const SEGMENTS = ['rooms', 'guests'] as const;

export default function HotelScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('rooms');
  const source = useHotel(id);
  const hotel = source.data;
  const roomingList = useRoomingList(hotel?.name ?? '', { hotelId: id });
  if (!hotel) return <PendingDataScreen title={t('housing.hotel')} source={source} />;
  return (
    <AppScreen
      isScrollable={false}
      title={hotel.name}
      subtitle={joinDetails(
        t(`housing.cityName.${hotel.city}`),
        t('housing.freeBedCount', { count: hotel.freeBedCount }),
      )}
      source={source}
      actions={hotel.freeBedCount < hotel.bedCount && <RoomingListButton list={roomingList} />}
    >
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`housing.segment.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'rooms' ? <RoomGrid hotel={hotel} /> : <HotelOccupantList hotelId={id} />}
    </AppScreen>
  );
}
