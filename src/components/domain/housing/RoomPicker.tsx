import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeIdentifier } from '../../../../server/src/rules/identifiers';
import {
  findRoomRefusal,
  type EligibilityRule,
} from '../../../../server/src/rules/roomEligibility';
import {
  buildRoomOptions,
  type OccupiedRoom,
  type RoomCandidate,
  type RoomOption,
} from '../../../domain/roomOptions';
import type { DataSource } from '../../../hooks/useApiQuery';
import { useHotelRooms } from '../../../hooks/useHousing';
import { SearchField } from '../../ui/SearchField';
import { useOpenAdminAction } from '../common/useOpenAdminAction';
import { LiveDataList } from './LiveDataList';
import { RoomOptionCard } from './RoomOptionCard';

interface RoomPickerProps {
  rooms: DataSource<OccupiedRoom[]>;
  pilgrim: RoomCandidate;
  findRefusal: EligibilityRule;
  selectedRoomId: string | undefined;
  onSelect: (option: RoomOption) => void;
}

/** Lists the rooms that `pilgrim` can take, and below them the others with the reason. */
export function RoomPicker({
  rooms,
  pilgrim,
  findRefusal,
  selectedRoomId,
  onSelect,
}: RoomPickerProps): ReactNode {
  const { t } = useTranslation();
  const openAdminAction = useOpenAdminAction();
  const [search, setSearch] = useState('');
  const numberPart = normalizeIdentifier(search);
  const options =
    rooms.data &&
    buildRoomOptions(
      rooms.data.filter((room) => room.number.includes(numberPart)),
      pilgrim,
      findRefusal,
    );
  return (
    <>
      <SearchField label={t('housing.roomNumber')} value={search} onChangeText={setSearch} />
      <LiveDataList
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

type HotelRoomPickerProps = Omit<RoomPickerProps, 'rooms' | 'findRefusal'> & { hotelId: string };

/** The room step of a single check-in or move, with the hotel's live occupancy. */
export function HotelRoomPicker({ hotelId, ...pickerProps }: HotelRoomPickerProps): ReactNode {
  const rooms = useHotelRooms(hotelId);
  return <RoomPicker {...pickerProps} rooms={rooms} findRefusal={findRoomRefusal} />;
}
