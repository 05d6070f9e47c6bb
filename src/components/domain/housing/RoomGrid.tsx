import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ROOM_GENDERS } from '../../../../server/src/rules/enums';
import type { Hotel, Room, RoomGender } from '../../../api/generated/api';
import { countFreeBeds } from '../../../domain/hotelOccupancy';
import { useHotelRooms } from '../../../hooks/useHousing';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/tokens';
import type { IconName } from '../../ui/AppIcon';
import { SectionTitle } from '../../ui/SectionTitle';
import { StatTile } from '../../ui/StatTile';
import { DataList } from '../common/DataList';
import { useOpenAdminAction } from '../common/useOpenAdminAction';
import { RoomSheet } from './RoomSheet';
import { RoomTile } from './RoomTile';

const MAX_COLUMN_COUNT = 4;
const ROOM_GENDER_ICONS: Record<RoomGender, IconName> = { m: 'man', f: 'woman', family: 'people' };

function splitIntoRows(rooms: Room[], columnCount: number): Room[][] {
  return Array.from({ length: Math.ceil(rooms.length / columnCount) }, (_, rowIndex) =>
    rooms.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** A hotel's free beds by kind of room, and a grid of its rooms that opens their occupants. */
export function RoomGrid({ hotel }: { hotel: Hotel }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const source = useHotelRooms(hotel.id);
  const openAdminAction = useOpenAdminAction();
  const [selectedRoomId, setSelectedRoomId] = useState<string | null>(null);
  const rooms = source.data;
  const selectedRoom = rooms?.find((room) => room.id === selectedRoomId);
  const columnCount = Math.ceil(MAX_COLUMN_COUNT / Math.max(fontScale, 1));

  function renderCell(room: Room | undefined, columnIndex: number): ReactNode {
    return (
      <View key={columnIndex} style={layout.fill}>
        {room && <RoomTile room={room} onPress={() => setSelectedRoomId(room.id)} />}
      </View>
    );
  }

  return (
    <>
      <DataList
        source={{ ...source, data: rooms && splitIntoRows(rooms, columnCount) }}
        itemLayout="cards"
        getItemKey={(row) => row.map((room) => room.id).join()}
        sections={{ getKey: () => t('housing.roomCount', { count: hotel.roomCount }) }}
        header={
          !!rooms?.length && (
            <>
              <SectionTitle title={t('housing.freeBeds')} />
              <View style={layout.wrappingRow}>
                {ROOM_GENDERS.map((gender) => (
                  <StatTile
                    key={gender}
                    icon={ROOM_GENDER_ICONS[gender]}
                    label={t(`housing.roomGender.${gender}`)}
                    value={countFreeBeds(rooms, gender)}
                  />
                ))}
              </View>
            </>
          )
        }
        empty={{
          icon: 'bed-outline',
          title: t('housing.noRooms'),
          message: t('housing.noRoomsHint'),
          action: openAdminAction,
        }}
        renderItem={(row) => (
          <View style={styles.row}>
            {Array.from({ length: columnCount }, (_, index) => renderCell(row[index], index))}
          </View>
        )}
      />
      {selectedRoom && (
        <RoomSheet
          room={selectedRoom}
          hotelName={hotel.name}
          onClose={() => setSelectedRoomId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.gap } });
