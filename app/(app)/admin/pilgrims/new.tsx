import type { ReactNode } from 'react';
import { PilgrimForm } from '../../../../src/components/domain/admin/PilgrimForm';

export default function NewPilgrimScreen(): ReactNode {
  return <PilgrimForm />;
}
