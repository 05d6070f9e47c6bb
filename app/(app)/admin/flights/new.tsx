import type { ReactNode } from 'react';
import { FlightForm } from '../../../../src/components/domain/admin/FlightForm';

export default function NewFlightScreen(): ReactNode {
  return <FlightForm />;
}
