import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { AwaitingRoomList } from '../../../src/components/domain/housing/AwaitingRoomList';
import { HotelList } from '../../../src/components/domain/housing/HotelList';
import { SegmentedControl } from '../../../src/components/ui/SegmentedControl';

const SEGMENTS = ['needsRoom', 'hotels'] as const;

export default function HousingScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('needsRoom');
  return (
    <AppScreen isScrollable={false} title={t('housing.title')}>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`housing.segment.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'needsRoom' ? (
        <AwaitingRoomList />
      ) : (
        <HotelList onSelect={(hotel) => router.navigate(`/housing/hotels/${hotel.id}`)} />
      )}
    </AppScreen>
  );
}
