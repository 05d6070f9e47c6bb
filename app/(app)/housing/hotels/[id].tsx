import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stay } from '../../../../src/api/generated/api';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../../src/components/domain/common/DataList';
import { StayActions } from '../../../../src/components/domain/housing/StayActions';
import { ListItem } from '../../../../src/components/ui/ListItem';
import { ModalSheet } from '../../../../src/components/ui/ModalSheet';
import { SearchField } from '../../../../src/components/ui/SearchField';
import { useHotel, useStayList } from '../../../../src/hooks/useHousing';
import { useSearchText } from '../../../../src/hooks/useSearchText';
import { useFormatters } from '../../../../src/i18n/useFormatters';

export default function HotelGuestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { search, fieldProps } = useSearchText();
  const hotel = useHotel(id).data;
  const stays = useStayList({ hotelId: id, search });
  const [selectedStay, setSelectedStay] = useState<Stay | null>(null);
  const closeSheet = (): void => setSelectedStay(null);
  return (
    <AppScreen
      isScrollable={false}
      title={hotel?.name ?? t('housing.hotel')}
      subtitle={
        hotel &&
        joinDetails(
          t(`housing.cityName.${hotel.city}`),
          t('housing.freeBedCount', { count: hotel.freeBedCount }),
        )
      }
      source={stays}
    >
      <SearchField label={t('pilgrims.search')} {...fieldProps} />
      <DataList
        source={stays}
        sections={{ getKey: (stay) => t('housing.roomTitle', { number: stay.roomNumber }) }}
        getItemKey={(stay) => stay.id}
        isFiltered={search !== ''}
        empty={{
          icon: 'bed-outline',
          title: t('housing.noGuests'),
          message: t('housing.noGuestsHint'),
        }}
        renderItem={(stay) => (
          <ListItem
            title={stay.fullName}
            subtitle={joinDetails(t(`pilgrims.gender.${stay.gender}`), stay.groupName)}
            onPress={() => setSelectedStay(stay)}
          />
        )}
      />
      {selectedStay && (
        <ModalSheet title={selectedStay.fullName} onClose={closeSheet}>
          <StayActions stay={selectedStay} onDone={closeSheet} />
        </ModalSheet>
      )}
    </AppScreen>
  );
}
