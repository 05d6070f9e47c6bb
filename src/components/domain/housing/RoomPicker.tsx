import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeIdentifier } from '../../../../server/src/rules/identifiers';
import type { Pilgrim } from '../../../api/generated/api';
import { buildRoomOptions, type RoomOption } from '../../../domain/roomOptions';
import { useHotelRooms } from '../../../hooks/useHousing';
import { SearchField } from '../../ui/SearchField';
import { DataList } from '../common/DataList';
import { useOpenAdminAction } from '../common/useOpenAdminAction';
import { RoomOptionCard } from './RoomOptionCard';

interface RoomPickerProps {
  hotelId: string;
  pilgrim: Pilgrim;
  selectedRoomId: string | undefined;
  onSelect: (option: RoomOption) => void;
}

/** Lists the rooms that `pilgrim` can take, and below them the others with the reason. */
export function RoomPicker({
  hotelId,
  pilgrim,
  selectedRoomId,
  onSelect,
}: RoomPickerProps): ReactNode {
  const { t } = useTranslation();
  const rooms = useHotelRooms(hotelId);
  const openAdminAction = useOpenAdminAction();
  const [search, setSearch] = useState('');
  const numberPart = normalizeIdentifier(search);
  const options =
    rooms.data &&
    buildRoomOptions(
      rooms.data.filter((room) => room.number.includes(numberPart)),
      pilgrim,
    );
  return (
    <>
      <SearchField label={t('housing.roomNumber')} value={search} onChangeText={setSearch} />
      <DataList
        source={{ ...rooms, data: options }}
        itemLayout="cards"
        getItemKey={({ room }) => room.id}
        sections={{
          getKey: ({ refusal }) => t(refusal ? 'housing.notAvailable' : 'housing.available'),
        }}
        isFiltered={numberPart !== ''}
        empty={{
          icon: 'bed-outline',
          title: t('housing.noRooms'),
          message: t('housing.noRoomsHint'),
          action: openAdminAction,
        }}
        renderItem={(option) => (
          <RoomOptionCard
            option={option}
            isSelected={option.room.id === selectedRoomId}
            onPress={() => onSelect(option)}
          />
        )}
      />
    </>
  );
}
