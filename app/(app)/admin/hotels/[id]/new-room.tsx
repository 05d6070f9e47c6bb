import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomForm } from '../../../../../src/components/domain/admin/RoomForm';

export default function NewRoomScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomForm hotelId={id} />;
}
