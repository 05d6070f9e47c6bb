import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stay } from '../../../api/generated/api';
import { useStayList } from '../../../hooks/useHousing';
import { useSearchText } from '../../../hooks/useSearchText';
import { ModalSheet } from '../../ui/ModalSheet';
import { SearchField } from '../../ui/SearchField';
import { DataList } from '../common/DataList';
import { OccupantActions } from './OccupantActions';
import { OccupantListItem } from './OccupantListItem';

export function HotelOccupantList({ hotelId }: { hotelId: string }): ReactNode {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  const stays = useStayList({ hotelId, search });
  const [selectedStay, setSelectedStay] = useState<Stay | null>(null);
  const closeSheet = (): void => setSelectedStay(null);
  return (
    <>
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
          <OccupantListItem occupant={stay} onPress={() => setSelectedStay(stay)} />
        )}
      />
      {selectedStay && (
        <ModalSheet title={selectedStay.fullName} onClose={closeSheet}>
          <OccupantActions stay={selectedStay} onDone={closeSheet} />
        </ModalSheet>
      )}
    </>
  );
}
