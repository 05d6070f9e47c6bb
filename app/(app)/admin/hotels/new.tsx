import type { ReactNode } from 'react';
import { HotelForm } from '../../../../src/components/domain/admin/HotelForm';

export default function NewHotelScreen(): ReactNode {
  return <HotelForm />;
}
