import type { ReactNode } from 'react';
import { FlightForm } from '../../../../src/components/domain/admin/FlightForm';
import { RecordLoader } from '../../../../src/components/domain/admin/RecordLoader';

export default function EditFlightScreen(): ReactNode {
  return (
    <RecordLoader resource="flights" requestRecord={(api, id) => api.getFlight(id)}>
      {(flight) => <FlightForm flight={flight} />}
    </RecordLoader>
  );
}
