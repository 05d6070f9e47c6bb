import type { ReactNode } from 'react';
import { RecordLoader } from '../../../../../src/components/domain/admin/RecordLoader';
import { RoomRangeForm } from '../../../../../src/components/domain/admin/RoomRangeForm';

export default function RoomRangeScreen(): ReactNode {
  return (
    <RecordLoader resource="rooms" requestRecord={(api, id) => api.getHotel(id)}>
      {(hotel) => <RoomRangeForm hotel={hotel} />}
    </RecordLoader>
  );
}
