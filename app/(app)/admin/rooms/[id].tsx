import type { ReactNode } from 'react';
import { RecordLoader } from '../../../../src/components/domain/admin/RecordLoader';
import { RoomForm } from '../../../../src/components/domain/admin/RoomForm';

export default function EditRoomScreen(): ReactNode {
  return (
    <RecordLoader resource="rooms" requestRecord={(api, id) => api.getRoom(id)}>
      {(room) => <RoomForm hotelId={room.hotelId} room={room} />}
    </RecordLoader>
  );
}
