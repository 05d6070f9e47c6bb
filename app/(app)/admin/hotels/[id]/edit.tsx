import type { ReactNode } from 'react';
import { HotelForm } from '../../../../../src/components/domain/admin/HotelForm';
import { RecordLoader } from '../../../../../src/components/domain/admin/RecordLoader';

export default function EditHotelScreen(): ReactNode {
  return (
    <RecordLoader resource="hotels" requestRecord={(api, id) => api.getHotel(id)}>
      {(hotel) => <HotelForm hotel={hotel} />}
    </RecordLoader>
  );
}
